"""Draws augmented frames from the lessons, and stores their features for training."""

from pathlib import Path
from typing import NamedTuple

import numpy as np

from augment import Bedrooms
from frontend import FEATURE_BYTES, feature_bytes
from sound import Array, Random
from teacher import HOP_TICKS, Lesson

SHARES = {
    "snoring": 0.32,
    "breathing": 0.17,
    "speech": 0.07,
    "vowel": 0.02,
    "any other": 0.42,
    "made-graft": 0.25,
    "made-snore": 0.58,
    "made-breath": 0.11,
    "made-speech": 0.09,
    "made-other": 0.22,
}
FRAMES_PER_SPEED = 16


class Frames(NamedTuple):
    features: Array
    labels: Array
    # Which sound each frame is of, and which row of `teacher_scores` describes it.
    sounds: Array
    teacher_rows: Array
    teacher_scores: Array


def odds_of(lessons: list[Lesson]) -> Array:
    """Each kind gets its share, and a long recording only a little more of it than a short one."""
    kinds = np.array([sound.kind if sound.kind in SHARES else "any other" for sound, _, _ in lessons])
    odds = np.array([len(lesson.ticks) for lesson in lessons]) ** 0.4
    for kind in np.unique(kinds):
        odds[kinds == kind] *= SHARES[kind] / odds[kinds == kind].sum()
    return np.asarray(odds / odds.sum())


def write_frames(folder: Path, lessons: list[Lesson], count: int, rng: Random) -> None:
    bedrooms = Bedrooms(rng)
    sounds = rng.choice(len(lessons), count, p=odds_of(lessons))
    moments = [(lessons[index].sound, int(rng.choice(lessons[index].ticks))) for index in sounds]
    features = np.empty((count, FEATURE_BYTES), np.uint8)
    for start in range(0, count, FRAMES_PER_SPEED):
        rows = slice(start, start + FRAMES_PER_SPEED)
        features[rows] = [feature_bytes(frame) for frame in bedrooms.play(moments[rows])]
    np.save(folder / "features.npy", features)
    first_rows = np.cumsum([0, *(len(lesson.scores) for lesson in lessons)])
    np.savez(
        folder / "targets.npz",
        labels=[sound.label for sound, _ in moments],
        sounds=sounds,
        teacher_rows=first_rows[sounds] + [round(tick / HOP_TICKS) for _, tick in moments],
        teacher_scores=np.concatenate([lesson.scores for lesson in lessons]),
    )


def read_frames(folder: Path) -> Frames:
    return Frames(np.asarray(np.load(folder / "features.npy", "r")), **np.load(folder / "targets.npz"))
