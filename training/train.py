"""Trains the model on the prepared frames and writes it as one TensorFlow Lite file."""

import argparse
from pathlib import Path

from corpus import FOLDS
from dataset import read_frames
from export import to_tflite
from fitting import fit

ROUNDS = 130


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work", type=Path, help="the folder that prepare.py filled")
    parser.add_argument("output", type=Path)
    args = parser.parse_args()
    network = fit([read_frames(args.work / str(part)) for part in range(FOLDS + 1)], ROUNDS)
    args.output.write_bytes(to_tflite(network))


if __name__ == "__main__":
    main()
