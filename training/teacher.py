"""YAMNet hears each dry sound: it finds the snores in it, and says what else it resembles."""

from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import NamedTuple

import numpy as np
import tensorflow as tf
from scipy import ndimage

from sound import TICK, Array, Label, Sound, excerpt, tick_levels

WINDOW = 15_600
SNORING_CLASS = 38
HOP_TICKS = 5
MIN_SYNTHESISED_SNORE_SCORE = 0.2


class Lesson(NamedTuple):
    sound: Sound
    # The ticks at which the sound's label is true.
    ticks: Array
    # YAMNet's 521 scores, every HOP_TICKS.
    scores: Array


def snoring_ticks(levels: Array, scores: Array) -> Array:
    """A snoring recording also holds pauses, exhalations and knocks, which must not count."""
    snoring = ndimage.convolve1d(scores[:, SNORING_CLASS].astype(float), [0.25, 0.5, 0.25])
    snoring = np.interp(np.arange(len(levels)) + 0.5, np.arange(len(scores)) * HOP_TICKS, snoring)
    levels = np.where(snoring >= 0.5 * np.percentile(snoring, 90), levels, -np.inf)
    return np.flatnonzero((levels > levels.max() - 25) & (levels > ndimage.maximum_filter1d(levels, 51) - 7))


def audible_ticks(levels: Array) -> Array:
    over_own_noise = np.percentile(levels, 10) + 6
    return np.flatnonzero(levels > np.clip(over_own_noise, levels.max() - 25, levels.max() - 6))


def teach(yamnet_path: Path, sounds: Iterable[Sound]) -> Iterator[Lesson]:
    yamnet = tf.lite.Interpreter(str(yamnet_path), num_threads=1)
    yamnet.allocate_tensors()
    source, result = yamnet.get_input_details()[0]["index"], yamnet.get_output_details()[0]["index"]
    # YAMNet has never heard a snore rise out of digital silence.
    hiss = np.random.default_rng(0).normal(0, 3e-4, WINDOW).astype(np.float32)

    def hear(window: Array) -> Array:
        yamnet.set_tensor(source, window * 0.5 / (np.abs(window).max() + 1e-9) + hiss)
        yamnet.invoke()
        return np.asarray(yamnet.get_tensor(result)[0], np.float16)

    for sound in sounds:
        levels = tick_levels(sound.samples)
        ends = np.arange(0, len(levels) + HOP_TICKS // 2, HOP_TICKS) * TICK + WINDOW // 2
        scores = np.stack([hear(excerpt(sound.samples, end, WINDOW)) for end in ends.tolist()])
        if sound.label != Label.SNORE:
            yield Lesson(sound, audible_ticks(levels), scores)
        elif (
            not sound.kind.startswith("made-")
            or scores[:, SNORING_CLASS].max() >= MIN_SYNTHESISED_SNORE_SCORE
        ):
            yield Lesson(sound, snoring_ticks(levels, scores), scores)
