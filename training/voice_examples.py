"""Recorded snores, each heard in many bedrooms and labelled with its sleeper."""

from collections import defaultdict

import numpy as np
import tensorflow as tf
from scipy import fft, ndimage

from rooms import SPAN, random_colour, random_echo, random_room_tone
from sound import MADE, TICK, Array, Label, Random, excerpt, tick_levels
from teacher import Lesson
from voice_network import WINDOW, features

# A sleeper played this much faster has another pitch and another throat, so counts as another.
SPEEDS = (0.7, 0.84, 1.0, 1.19, 1.42)
BANK_SIZE = 1024

Snore = tuple[Array, int]


def snores_in(lesson: Lesson) -> list[Snore]:
    """The loudest moment of each snore."""
    levels = tick_levels(lesson.sound.samples)
    snoring = np.full(len(levels), -np.inf)
    snoring[lesson.ticks] = levels[lesson.ticks]
    peaks = ndimage.maximum_filter1d(snoring, 25)
    return [(lesson.sound.samples, tick) for tick in lesson.ticks if snoring[tick] == peaks[tick]]


def sleepers_in(lessons: list[Lesson]) -> dict[str, list[Snore]]:
    sleepers: dict[str, list[Snore]] = defaultdict(list)
    for lesson in lessons:
        if lesson.sound.label == Label.SNORE and lesson.sound.source != MADE and len(lesson.ticks):
            sleepers[lesson.sound.group] += snores_in(lesson)
    return sleepers


class Bedrooms:
    def __init__(self, rng: Random) -> None:
        self.rng = rng
        self.banks = [
            [make(rng) for _ in range(BANK_SIZE)] for make in (random_colour, random_echo, random_room_tone)
        ]
        self.features = tf.function(features)

    def play(self, samples: Array, tick: int, speed: float) -> Array:
        colour, echo, tone = (bank[self.rng.integers(BANK_SIZE)] for bank in self.banks)
        response = colour * echo
        tone = tone * np.float32(10 ** (-self.rng.triangular(10, 22, 55) / 20))
        length = fft.next_fast_len(int(SPAN * speed * self.rng.uniform(0.93, 1.06)))
        end = int((tick + 0.5) * TICK + self.rng.uniform(0.25, 0.75) * WINDOW * speed)
        dry = fft.rfft(excerpt(samples, end, length))[: len(response)]
        heard = fft.irfft(dry * response[: len(dry)], SPAN)[-WINDOW:]
        heard *= 10 ** (-tick_levels(heard).max() / 20)
        return np.asarray(heard + tone[self.rng.integers(SPAN - WINDOW) :][:WINDOW], np.float32)


def examples_of(rng: Random, sleepers: list[list[Snore]], each: int) -> tuple[Array, Array]:
    """Features, and whose they are. Longer recordings give more, as they show how one sleeper varies."""
    rooms = Bedrooms(rng)
    batches, labels = [], []
    for label, (snores, speed) in enumerate((snores, speed) for snores in sleepers for speed in SPEEDS):
        for _ in range(round(np.sqrt(len(snores)))):
            picked = rng.integers(len(snores), size=each)
            windows = np.stack([rooms.play(*snores[int(index)], speed) for index in picked])
            batches.append(np.asarray(rooms.features(windows), np.float16))
            labels += [label] * each
    return np.concatenate(batches), np.array(labels)
