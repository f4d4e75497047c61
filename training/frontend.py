"""The model's fixed spectral front end: its filters, and the same sums in NumPy for training.

It gives two views of a frame. The spectrum resolves the harmonics of a low snore; the
envelopes are fine enough in time to show each flap of the soft palate.
"""

import math

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from scipy import signal

from sound import RATE, Array

SHORT_WINDOW, SHORT_HOP, SHORT_STEPS = 128, 64, 240
DECIMATION = 4
LONG_WINDOW, LONG_HOP, LONG_STEPS = 224, 80, 48
SHORT_PER_LONG = SHORT_STEPS // LONG_STEPS
# Centres each run of short windows on its long window.
SHORT_OFFSET = 272
LOW_BANDS, HIGH_BANDS, ENVELOPE_BANDS = 46, 18, 8
SPECTRUM_SHAPE = (LONG_STEPS, LOW_BANDS + HIGH_BANDS)
ENVELOPES_SHAPE = (SHORT_STEPS, ENVELOPE_BANDS)
POWER_FLOOR = 1e-7
# Training keeps each log power as one byte, in steps of 0.3 dB.
BYTE_ZERO, BYTE_STEP = -16.2, 1 / 14
FEATURE_BYTES = math.prod(SPECTRUM_SHAPE) + math.prod(ENVELOPES_SHAPE)


def fourier_filters(window: int, hz: Array, rate: float) -> Array:
    """Hann-windowed cosines, then sines, as columns."""
    taper = signal.windows.hann(window, sym=False)
    phase = 2 * np.pi * np.outer(np.arange(window), hz) / rate
    return np.asarray(np.hstack([np.cos(phase), np.sin(phase)]) * (taper / taper.sum())[:, None], np.float32)


def band_weights(hz: Array, centres: Array) -> Array:
    """Triangles that sum the power at `hz` into bands."""
    return np.stack([np.interp(hz, centres, peak) for peak in np.eye(len(centres))], 1).astype(np.float32)


SHORT_HZ = np.arange(1, 49) * 156.25
LONG_HZ = np.geomspace(45 + 900, 1500 + 900, 64) - 900
SHORT_FILTERS = fourier_filters(SHORT_WINDOW, SHORT_HZ, RATE)
LONG_FILTERS = fourier_filters(LONG_WINDOW, LONG_HZ, RATE / DECIMATION)
ANTI_ALIAS: Array = signal.firwin(32, 1900, fs=RATE).astype(np.float32)
LOW_WEIGHTS = band_weights(LONG_HZ, np.geomspace(45 + 400, 1500 + 400, LOW_BANDS) - 400)
HIGH_WEIGHTS = band_weights(SHORT_HZ, np.geomspace(1480, 7300, HIGH_BANDS + 1))[:, 1:]
ENVELOPE_WEIGHTS = band_weights(SHORT_HZ, np.geomspace(156 + 500, 5500 + 500, ENVELOPE_BANDS) - 500)


def power(samples: Array, filters: Array, hop: int, steps: int) -> Array:
    windows = np.ascontiguousarray(sliding_window_view(samples, len(filters))[::hop][:steps])
    cosines, sines = np.hsplit(np.square(windows @ filters), 2)
    return np.asarray(cosines + sines)


def features(frame: Array) -> tuple[Array, Array]:
    """The log spectrum and log envelopes of one level-normalised frame."""
    short = power(frame[SHORT_OFFSET:], SHORT_FILTERS, SHORT_HOP, SHORT_STEPS)
    decimated = np.sum(
        [np.correlate(frame[i::DECIMATION], ANTI_ALIAS[i::DECIMATION]) for i in range(DECIMATION)], 0
    )
    low = power(decimated, LONG_FILTERS, LONG_HOP, LONG_STEPS) @ LOW_WEIGHTS
    high = short.reshape(LONG_STEPS, SHORT_PER_LONG, -1).mean(1) @ HIGH_WEIGHTS
    return np.log(np.hstack([low, high]) + POWER_FLOOR), np.log(short @ ENVELOPE_WEIGHTS + POWER_FLOOR)


def feature_bytes(frame: Array) -> Array:
    values = np.concatenate(features(frame), axis=None)
    return np.asarray(np.clip((values - BYTE_ZERO) / BYTE_STEP + 0.5, 0, 255), np.uint8)
