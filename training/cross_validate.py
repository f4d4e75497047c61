"""Trains a network without each fold, and stores what it hears in that fold's scenes."""

import argparse
import pickle
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from multiprocessing import get_context
from pathlib import Path

import numpy as np
from scipy import special

from corpus import FOLDS
from dataset import read_frames
from fitting import fit
from network import views_from_bytes

ROUNDS = 55


def hold_out(work: Path, fold: int) -> None:
    network = fit([read_frames(work / str(part)) for part in range(FOLDS + 1) if part != fold], ROUNDS)
    folder = work / str(fold)
    scenes = pickle.loads((folder / "scenes.pickle").read_bytes())
    batches = np.array_split(np.concatenate([scene.features for scene in scenes]), 500)
    logits = np.concatenate([network.predict_on_batch(views_from_bytes(batch)) for batch in batches])
    np.save(folder / "held-out.npy", special.softmax(logits, 1))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work", type=Path, help="the folder that prepare.py filled")
    with ProcessPoolExecutor(FOLDS, get_context("spawn")) as pool:
        list(pool.map(partial(hold_out, parser.parse_args().work), range(FOLDS)))


if __name__ == "__main__":
    main()
