"""Sounds made from recorded breaths, of which the corpus has far more people's than of snores."""

from collections.abc import Iterator

import numpy as np
from scipy import ndimage, signal

from airway import chop, flutter_cycles, rattle
from shaping import band_pass, swell, wander
from sound import MADE, RATE, TICK, Array, Label, Random, Sound, excerpt, log_uniform, unit_rms
from teacher import Lesson

GRAFTS_PER_FOLD, PUFFS_PER_FOLD = 1500, 300


def any_moment(rng: Random, lessons: list[Lesson], length: int) -> Array:
    sound, ticks, _ = lessons[rng.integers(len(lessons))]
    return unit_rms(excerpt(sound.samples, int(rng.choice(ticks)) * TICK + length // 2, length))


def recorded_flutter(rng: Random, air: Array, snores: list[Lesson]) -> tuple[Array, Array]:
    """A snore's low voice, and `air` pulsing in step with it."""
    snore = signal.resample(any_moment(rng, snores, int(len(air) * log_uniform(rng, 0.7, 1.5))), len(air))
    pulses = ndimage.uniform_filter1d(abs(snore), RATE // 500)
    pulses /= ndimage.uniform_filter1d(pulses, TICK).clip(1e-6)
    voice = band_pass(snore, 30, log_uniform(rng, 250, 3000))
    return voice, unit_rms(air * pulses.clip(0, 5) ** rng.uniform(0.8, 1.8))


def made_flutter(rng: Random, air: Array, flow: Array) -> tuple[Array, Array]:
    cycles = flutter_cycles(rng, flow, log_uniform(rng, 22, 130), rng.uniform(0.02, 0.2))
    return rattle(rng, cycles, (4, 16)), chop(rng, air, cycles)


def graft_snores(rng: Random, lessons: list[Lesson]) -> Iterator[Sound]:
    recorded = [lesson for lesson in lessons if lesson.sound.source != MADE]
    snores = [lesson for lesson in recorded if lesson.sound.label == Label.SNORE]
    breaths = [lesson for lesson in recorded if lesson.sound.label == Label.BREATHING]
    for _ in range(GRAFTS_PER_FOLD):
        flow = swell(rng, int(log_uniform(rng, 0.6, 2) * RATE))
        air = any_moment(rng, breaths, len(flow))
        voice, chopped = (
            recorded_flutter(rng, air, snores) if rng.random() < 0.5 else made_flutter(rng, air, flow)
        )
        vibration = np.maximum(flow - rng.uniform(0, 0.5), 0) ** rng.uniform(0.5, 1.2)
        snore = unit_rms((voice * log_uniform(rng, 0.5, 5) + chopped) * vibration)
        snore += log_uniform(rng, 0.05, 0.6) * unit_rms(air * flow)
        yield Sound(unit_rms(snore), Label.SNORE, "made-graft", "grafts", MADE)


def puffed_breaths(rng: Random, lessons: list[Lesson]) -> Iterator[Sound]:
    """Breath that blows on the microphone. It is as low as a snore, but has no beat."""
    breaths = [each for each in lessons if each.sound.label == Label.BREATHING]
    for _ in range(PUFFS_PER_FOLD):
        flow = swell(rng, int(log_uniform(rng, 0.6, 2) * RATE))
        gusts = np.exp(rng.uniform(0.1, 0.9) * wander(rng, len(flow), log_uniform(rng, 5, 40)))
        wind = band_pass(rng.standard_normal(len(flow)) * gusts, 30, log_uniform(rng, 50, 350))
        puff = unit_rms(wind * flow ** rng.uniform(1, 3)) * log_uniform(rng, 0.5, 10)
        samples = unit_rms(puff + unit_rms(any_moment(rng, breaths, len(flow)) * flow))
        yield Sound(samples, Label.BREATHING, "made-breath", "puffs", MADE)
