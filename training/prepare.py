"""Renders the training frames and the cross-validation scenes into a work folder."""

import argparse
import pickle
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from pathlib import Path

import numpy as np

from corpus import FOLDS, read_fold, synthesise
from dataset import write_frames
from grafts import graft_snores
from scenes import ROOMS, play_scenes
from teacher import teach

SEED = 1
FRAMES_PER_FOLD = 300_000
SYNTHESISED_FRAMES = 160_000


def prepare_part(corpus: Path, yamnet: Path, work: Path, part: int) -> None:
    """The parts are the folds and, after them, the synthesised sounds."""
    rng = np.random.default_rng([SEED, part])
    folder = work / str(part)
    folder.mkdir(parents=True, exist_ok=True)
    if part == FOLDS:
        write_frames(folder, list(teach(yamnet, synthesise(rng))), SYNTHESISED_FRAMES, rng)
        return
    lessons = list(teach(yamnet, read_fold(corpus, part)))
    with open(folder / "scenes.pickle", "wb") as file:
        pickle.dump([scene for room in ROOMS for scene in play_scenes(rng, lessons, room)], file)
    write_frames(folder, [*lessons, *teach(yamnet, graft_snores(rng, lessons))], FRAMES_PER_FOLD, rng)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("corpus", type=Path, help="the training recordings, with their index.tsv")
    parser.add_argument("yamnet", type=Path, help="YAMNet's classification model as .tflite")
    parser.add_argument("work", type=Path)
    args = parser.parse_args()
    with ProcessPoolExecutor(FOLDS + 1) as pool:
        list(pool.map(partial(prepare_part, args.corpus, args.yamnet, args.work), range(FOLDS + 1)))


if __name__ == "__main__":
    main()
