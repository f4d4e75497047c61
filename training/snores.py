"""Finds the snores in a snoring recording, which also holds pauses, breaths out, knocks and voices."""

import numpy as np
from scipy import ndimage, signal

from sound import RATE, TICK, Array

STEPS_PER_TICK = 4
MIN_LIKELIHOOD = 0.06


def lasting_levels(samples: Array) -> Array:
    """Each tick's level in dB, without rumble or anything as short as a click."""
    audible = signal.sosfilt(signal.butter(2, 120, "high", fs=RATE, output="sos"), samples)
    steps = audible[: len(audible) // TICK * TICK].reshape(-1, TICK // STEPS_PER_TICK)
    lasting = ndimage.median_filter(np.mean(steps**2, 1), 13)
    return np.asarray(10 * np.log10(lasting.reshape(-1, STEPS_PER_TICK).mean(1) + 1e-14))


def snoring_ticks(levels: Array, likelihood: Array) -> Array:
    """Whether each tick is likely a snore, rises out of the room, and is the loud part of its breath."""
    is_likely = likelihood > max(MIN_LIKELIHOOD, 0.3 * np.percentile(likelihood, 95))
    room, loudest = np.percentile(levels, [15, 98])
    levels = np.where(is_likely & (levels > room + min(6, (loudest - room) / 2)), levels, -np.inf)
    return np.asarray((levels > levels.max() - 22) & (levels > ndimage.maximum_filter1d(levels, 45) - 7))


def pauses(is_snore: Array, likelihood: Array) -> list[slice]:
    """The stretches of ticks, each longer than a frame, that surely hold no snore."""
    is_clear = ~ndimage.maximum_filter1d(is_snore, 9) & (likelihood < 0.15)
    runs = ndimage.find_objects(ndimage.label(is_clear)[0])
    return [run for (run,) in runs if run.stop - run.start >= 13]
