"""Draws augmented frames from the lessons, and stores their features for training."""

from pathlib import Path
from typing import NamedTuple

import numpy as np
import tensorflow as tf

from augment import FRAMES_PER_SPEED, Bedrooms
from frontend import FEATURE_BYTES, feature_bytes
from hearing import HOP_TICKS
from sound import MADE, Array, Label, Random, Sound
from teacher import TALK, Lesson, Notes
from yamnet import EMBEDDING_SIZE, Yamnet

SHARES = {
    # Filmed snorers are three times as many, but noisy, and must not crowd out the rest.
    "filmed snoring": 0.185,
    "recorded snoring": 0.125,
    "made-graft": 0.05,
    "made-snore": 0.045,
    "breathing": 0.14,
    "made-breath": 0.025,
    "speech": 0.035,
    "vowel": 0.012,
    "made-speech": 0.02,
    "outdoors": 0.035,
    "between-snores": 0.025,
    "made-drone": 0.025,
    "made-other": 0.02,
    "any other": 0.27,
}


class Frames(NamedTuple):
    features: Array
    # What YAMNet hears in the very same frame.
    embeddings: Array
    labels: Array
    # Whether it is of a real recording, heard much as it was recorded.
    is_natural: Array
    # Which lesson each frame is of, and which of the teacher's hops in it.
    lessons: Array
    hops: Array
    # The teacher's notes on it.
    snore: Array
    speech: Array
    summary: Array
    # One for each lesson.
    sources: Array


def share_of(sound: Sound) -> str:
    if sound.kind.startswith("snoring"):
        return "filmed snoring" if sound.source == "audioset" else "recorded snoring"
    return sound.kind if sound.kind in SHARES else "any other"


def hops_at(lesson: Lesson, ticks: Array) -> Array:
    return np.asarray(np.round((ticks + 0.5) / HOP_TICKS).clip(0, len(lesson.notes.snore) - 1), int)


def notes_at(lesson: Lesson, ticks: Array) -> Notes:
    return Notes(*(note[hops_at(lesson, ticks)] for note in lesson.notes))


def trust_in(lesson: Lesson) -> Array:
    """For each labelled tick. A snore that the teacher doubts may be some other sound."""
    is_snore = lesson.sound.label == Label.SNORE
    return np.sqrt(notes_at(lesson, lesson.ticks).snore * 1.0) if is_snore else np.ones(len(lesson.ticks))


def odds_of(lessons: list[Lesson], emphases: list[Array]) -> Array:
    """Each kind gets its share, and a long recording only a little more of it than a short one."""
    shares = np.array([share_of(lesson.sound) for lesson in lessons])
    odds = np.array([len(emphasis) ** 0.4 * emphasis.mean() for emphasis in emphases])
    for share in np.unique(shares):
        odds[shares == share] *= SHARES[share] / odds[shares == share].sum()
    return np.asarray(odds / odds.sum())


def write_frames(
    folder: Path, lessons: list[Lesson], emphases: list[Array], count: int, yamnet: Yamnet, rng: Random
) -> None:
    """`emphases` weigh each lesson's labelled ticks."""
    counts = rng.multinomial(count, odds_of(lessons, emphases))
    ticks = [
        rng.choice(each.ticks, n, p=p / p.sum()) for each, n, p in zip(lessons, counts, emphases, strict=True)
    ]
    snore, speech, summary = map(np.concatenate, zip(*map(notes_at, lessons, ticks), strict=True))
    moments = [(each.sound, tick) for each, own in zip(lessons, ticks, strict=True) for tick in own.tolist()]

    bedrooms, to_bytes = Bedrooms(rng, lessons), tf.function(feature_bytes)
    features = np.empty((count, FEATURE_BYTES), np.uint8)
    embeddings = np.empty((count, EMBEDDING_SIZE), np.uint8)
    has_talk = np.array([sound.kind in TALK for sound, _ in moments])
    is_natural = np.array([sound.source != MADE for sound, _ in moments])
    for rows in rng.permutation(count).reshape(-1, FRAMES_PER_SPEED):
        frames, talk_added, is_heard_naturally = bedrooms.play([moments[row] for row in rows])
        features[rows] = to_bytes(frames)
        embeddings[rows] = [yamnet.embed(frame) for frame in frames]
        has_talk[rows] |= talk_added
        is_natural[rows] &= is_heard_naturally
    folder.mkdir(parents=True, exist_ok=True)
    np.save(folder / "features.npy", features)
    np.save(folder / "embeddings.npy", embeddings)
    np.savez(
        folder / "targets.npz",
        labels=[sound.label for sound, _ in moments],
        is_natural=is_natural,
        lessons=np.repeat(np.arange(len(lessons)), counts),
        hops=np.concatenate(list(map(hops_at, lessons, ticks))),
        snore=snore,
        # YAMNet hears a little speech in most things.
        speech=np.maximum(has_talk, np.interp(speech, [0.25, 0.9], [0, 1])),
        summary=summary.astype(np.float16),
        sources=[lesson.sound.source for lesson in lessons],
    )


def read_frames(folder: Path) -> Frames:
    large = (np.asarray(np.load(folder / f"{name}.npy", "r")) for name in ("features", "embeddings"))
    return Frames(*large, **np.load(folder / "targets.npz"))
