"""Trains the network on every fold, going on from a cross-validation network."""

import argparse
from pathlib import Path

import numpy as np

from corpus import FOLDS
from dataset import read_frames
from export import write_snore_network
from fitting import FINAL_COURSE, fit, untrained_network
from relabel import trust_in_frames


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work", type=Path, help="the folder that cross_validate.py filled")
    parser.add_argument("output", type=Path)
    args = parser.parse_args()
    parts = [read_frames(args.work / str(fold)) for fold in range(FOLDS)]
    held_out = [args.work / f"{fold}/first-course.weights.h5" for fold in range(FOLDS)]
    trust = np.concatenate(list(map(trust_in_frames, parts, held_out)))
    network = untrained_network()
    network.load_weights(held_out[0])
    fit(network, parts, FINAL_COURSE, trust)
    write_snore_network(network, args.output)


if __name__ == "__main__":
    main()
