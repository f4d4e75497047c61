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
from fitting import FINAL_COURSE, FIRST_COURSE, fit, untrained_network
from scenes import LENGTH
from sound import RATE

# The final course shifts a network's odds, so those that calibrate it take a little of it too.
FINAL_ROUNDS = 14


def hold_out(work: Path, fold: int) -> None:
    folder, network = work / str(fold), untrained_network()
    others = [read_frames(work / str(part)) for part in range(FOLDS) if part != fold]
    fit(network, others, FIRST_COURSE)
    network.save_weights(folder / "first-course.weights.h5")
    fit(network, others, FINAL_COURSE._replace(rounds=FINAL_ROUNDS))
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
