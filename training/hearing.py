"""Lets both pretrained models hear every recording. That is slow, so their answers are kept on disk."""

import hashlib
from collections.abc import Iterator
from pathlib import Path
from typing import NamedTuple

import numpy as np

from sound import TICK, Array, Sound, tick_levels
from whisper import Whisper
from yamnet import Yamnet

HOP_TICKS = 5


class Hearing(NamedTuple):
    """One row for the second around every HOP_TICKS."""

    yamnet: Array
    whisper: Array


def hops_of(sound: Sound) -> Array:
    return np.arange(0, len(sound.samples) // TICK + HOP_TICKS // 2, HOP_TICKS)


def pool_by_loudness(sound: Sound, states: Array) -> Array:
    loudness = 10 ** (tick_levels(sound.samples) / 20)
    weights = loudness * (abs(np.arange(len(loudness)) + 0.5 - hops_of(sound)[:, None]) < HOP_TICKS)
    return np.asarray(weights @ states / weights.sum(1, keepdims=True), np.float16)


def path_of(folder: Path, sound: Sound) -> Path:
    return folder / f"{hashlib.sha1(sound.samples.tobytes()).hexdigest()}.npz"


def hear(sounds: list[Sound], yamnet: Yamnet, folder: Path) -> Iterator[Hearing]:
    whisper = Whisper()
    folder.mkdir(parents=True, exist_ok=True)
    for sound in sounds:
        if not (path := path_of(folder, sound)).exists():
            scores = [yamnet.hear(sound.samples, tick) for tick in hops_of(sound).tolist()]
            np.savez(path, yamnet=scores, whisper=pool_by_loudness(sound, whisper.hear(sound.samples)))
        yield Hearing(**np.load(path))
