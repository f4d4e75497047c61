"""Draws augmented frames from the sounds and keeps their features, one byte a value."""

from collections import Counter
from typing import NamedTuple

import numpy as np

import airway
from augment import Bedrooms
from corpus import labelled_ticks
from frontend import ENVELOPES_SHAPE, SPECTRUM_SHAPE, features
from sound import TICK, Array, Label, Random, Sound, log_uniform, unit_rms

SHARES = {"snoring": 0.27, "made-snore": 0.05, "breathing": 0.18, "made-breath": 0.02, "speech": 0.08}


class Frames(NamedTuple):
    spectra: Array
    envelopes: Array
    labels: Array


def synthesise(rng: Random) -> list[Sound]:
    return [Sound(airway.snore(rng), Label.SNORE, "made-snore", "made") for _ in range(1500)] + [
        Sound(airway.breath(rng), Label.BREATHING, "made-breath", "made") for _ in range(600)
    ]


def draw_frames(sounds: list[Sound], count: int, rng: Random) -> Frames:
    bedrooms = Bedrooms(rng)
    ticks = [labelled_ticks(sound) for sound in sounds]
    families = [sound.kind if sound.kind in SHARES else "" for sound in sounds]
    totals: Counter[str] = Counter()
    for family, moments in zip(families, ticks, strict=True):
        totals[family] += len(moments) ** 0.4
    rest = 1 - sum(SHARES.values())
    odds = [SHARES.get(f, rest) * len(t) ** 0.4 / totals[f] for f, t in zip(families, ticks, strict=True)]
    frames = Frames(
        np.empty((count, *SPECTRUM_SHAPE), np.float16),
        np.empty((count, *ENVELOPES_SHAPE), np.float16),
        np.empty(count, np.int32),
    )
    for row, index in enumerate(rng.choice(len(sounds), count, p=odds)):
        sound = sounds[index]
        moment = int((ticks[index][rng.integers(len(ticks[index]))] + 0.5) * TICK)
        frame = bedrooms.play(sound.samples, moment, rng.uniform(0.1, 0.9), log_uniform(rng, 0.7, 1.6))
        frame += bedrooms.room_tone() * 10 ** (-rng.triangular(5, 10, 45) / 20)
        frames.spectra[row], frames.envelopes[row] = features(unit_rms(frame - frame.mean()))
        frames.labels[row] = sound.label
    return frames
