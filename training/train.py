"""Trains the network on every fold."""

import argparse
from pathlib import Path

from corpus import FOLDS
from dataset import read_frames
from export import write_snore_network
from fitting import ROUNDS, train_network


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work", type=Path, help="the folder that prepare.py filled")
    parser.add_argument("output", type=Path)
    parser.add_argument("--rounds", type=int, default=ROUNDS, help="fewer, for a quick experiment")
    parser.add_argument("--without", default="", metavar="SOURCE", help="hold this source out")
    args = parser.parse_args()
    parts = [read_frames(args.work / f"{fold}/frames") for fold in range(FOLDS)]
    if args.without and not any(args.without in part.sources for part in parts):
        parser.error(f"no recording has the source {args.without!r}")
    write_snore_network(train_network(parts, args.rounds, args.without), args.output)


if __name__ == "__main__":
    main()
