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
from fitting import ROUNDS, train_network
from scenes import LENGTH
from sound import RATE


def hold_out(work: Path, rounds: int, fold: int) -> None:
    folder = work / str(fold)
    others = [read_frames(work / f"{part}/frames") for part in range(FOLDS) if part != fold]
    write_snore_network(train_network(others, rounds), folder / "held-out.tflite")
    options = [
        f"--model={folder}/held-out.tflite",
        f"--readings={folder}/readings",
        f"--seconds={LENGTH / RATE}",
        "--every-bedroom",
    ]
    command = ["npm", "run", "-s", "evaluate", "--", str(folder / "scenes"), *options]
    subprocess.run(command, cwd=Path(__file__).parent, check=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work", type=Path, help="the folder that prepare.py filled")
    parser.add_argument("--rounds", type=int, default=ROUNDS, help="fewer, for a quick experiment")
    args = parser.parse_args()
    with ProcessPoolExecutor(FOLDS, get_context("spawn")) as pool:
        list(pool.map(partial(hold_out, args.work.resolve(), args.rounds), range(FOLDS)))


if __name__ == "__main__":
    main()
