"""Renders each fold's training frames and cross-validation scenes into a work folder."""

import argparse
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from multiprocessing import get_context
from pathlib import Path

import numpy as np

from corpus import FOLDS, folds_of, read_recordings, synthesise
from dataset import write_frames
from grafts import graft_snores
from hearing import hear
from scenes import write_scenes
from teacher import Lesson, teach_recordings, teach_synthesised
from yamnet import Yamnet

SEED = 1
FRAMES_PER_FOLD = 384_000


def lessons_by_fold(corpus: Path, yamnet: Yamnet, work: Path) -> list[list[Lesson]]:
    sounds = list(read_recordings(corpus))
    taught = teach_recordings(sounds, list(hear(sounds, yamnet, work / "heard")))
    made = list(teach_synthesised(synthesise(np.random.default_rng(SEED)), yamnet))
    folds = [made[fold::FOLDS] for fold in range(FOLDS)]
    for fold, lessons in zip(folds_of(sounds), taught, strict=True):
        folds[fold] += lessons
    return folds


def prepare_fold(yamnet: Path, work: Path, fold: int, lessons: list[Lesson]) -> None:
    folder = work / str(fold)
    write_scenes(folder / "scenes", lessons, np.random.default_rng([SEED, fold]))
    rng = np.random.default_rng([SEED, fold])
    grafts = teach_synthesised(graft_snores(rng, lessons), Yamnet(yamnet))
    write_frames(folder, [*lessons, *grafts], FRAMES_PER_FOLD, rng)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("corpus", type=Path, help="the training recordings, with their index.tsv")
    parser.add_argument("yamnet", type=Path, help="YAMNet's classification model as .tflite")
    parser.add_argument("work", type=Path)
    args = parser.parse_args()
    folds = lessons_by_fold(args.corpus, Yamnet(args.yamnet), args.work)
    with ProcessPoolExecutor(FOLDS, get_context("spawn")) as pool:
        list(pool.map(partial(prepare_fold, args.yamnet, args.work), range(FOLDS), folds))


if __name__ == "__main__":
    main()
