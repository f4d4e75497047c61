"""Renders each fold's training frames and cross-validation scenes into a work folder."""

import argparse
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from multiprocessing import get_context
from pathlib import Path

import numpy as np

from corpus import FOLDS, folds_of, read_recordings, synthesise
from dataset import read_frames, trust_in, write_frames
from grafts import graft_snores, puffed_breaths
from hearing import hear
from scenes import write_scenes
from scout import emphases
from teacher import Lesson, teach_recordings, teach_synthesised
from yamnet import Yamnet

SEED = 1
SCOUTED_PER_FOLD, FRAMES_PER_FOLD = 19_200, 224_000


def lessons_by_fold(corpus: Path, yamnet: Yamnet, work: Path) -> list[list[Lesson]]:
    sounds = list(read_recordings(corpus))
    taught = teach_recordings(sounds, list(hear(sounds, yamnet, work / "heard")))
    made = list(teach_synthesised(synthesise(np.random.default_rng(SEED)), yamnet))
    folds = [made[fold::FOLDS] for fold in range(FOLDS)]
    for fold, lessons in zip(folds_of(sounds), taught, strict=True):
        folds[fold] += lessons
    return folds


def begin_fold(yamnet_path: Path, work: Path, fold: int, lessons: list[Lesson]) -> list[Lesson]:
    """Writes its scenes and the scouts' frames. Returns the lessons with the grafts made from them."""
    rng, yamnet = np.random.default_rng([SEED, fold]), Yamnet(yamnet_path)
    write_scenes(work / f"{fold}/scenes", lessons, rng)
    grafts = [*graft_snores(rng, lessons), *puffed_breaths(rng, lessons)]
    lessons = [*lessons, *teach_synthesised(grafts, yamnet)]
    trust = list(map(trust_in, lessons))
    write_frames(work / f"{fold}/scouted", lessons, trust, SCOUTED_PER_FOLD, yamnet, rng)
    return lessons


def finish_fold(yamnet_path: Path, work: Path, fold: int, lessons: list[Lesson]) -> None:
    rng, yamnet = np.random.default_rng([SEED, FOLDS + fold]), Yamnet(yamnet_path)
    scouted = [read_frames(work / f"{part}/scouted") for part in range(FOLDS)]
    weights = list(emphases(lessons, scouted.pop(fold), scouted))
    write_frames(work / f"{fold}/frames", lessons, weights, FRAMES_PER_FOLD, yamnet, rng)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("corpus", type=Path, help="the training recordings, with their index.tsv")
    parser.add_argument("yamnet", type=Path, help="YAMNet's classification model as .tflite")
    parser.add_argument("work", type=Path)
    args = parser.parse_args()
    folds = lessons_by_fold(args.corpus, Yamnet(args.yamnet), args.work)
    with ProcessPoolExecutor(FOLDS, get_context("spawn")) as pool:
        folds = list(pool.map(partial(begin_fold, args.yamnet, args.work), range(FOLDS), folds))
        list(pool.map(partial(finish_fold, args.yamnet, args.work), range(FOLDS), folds))


if __name__ == "__main__":
    main()
