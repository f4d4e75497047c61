"""Trains a network without each fold, and records how it reads that fold's scenes."""

import argparse
import subprocess
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from multiprocessing import get_context
from pathlib import Path

from corpus import FOLDS
from dataset import read_frames
from export import write_snore_network
from fitting import Course, fit, untrained_network
from scenes import LENGTH
from sound import RATE

COURSE = Course(rounds=42, speech_weight=0.6, imitation_weight=1, hard_negative_power=0.35)


def hold_out(work: Path, fold: int) -> None:
    folder, network = work / str(fold), untrained_network()
    fit(network, [read_frames(work / str(part)) for part in range(FOLDS) if part != fold], COURSE)
    network.save_weights(folder / "held-out.weights.h5")
    write_snore_network(network, folder / "held-out.tflite")
    options = [
        f"--model={folder}/held-out.tflite",
        f"--readings={folder}/readings",
        f"--seconds={LENGTH / RATE}",
    ]
    command = ["npm", "run", "-s", "evaluate", "--", str(folder / "scenes"), *options]
    subprocess.run(command, cwd=Path(__file__).parent, check=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work", type=Path, help="the folder that prepare.py filled")
    with ProcessPoolExecutor(FOLDS, get_context("spawn")) as pool:
        list(pool.map(partial(hold_out, parser.parse_args().work.resolve()), range(FOLDS)))


if __name__ == "__main__":
    main()
