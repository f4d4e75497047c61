"""The model's fixed spectral front end, which serves both training and the exported graph.

It gives two views of a frame. The spectrum resolves the harmonics of a low snore; the
envelopes are fine enough in time to show each flap of the soft palate.
"""

import math
from typing import NamedTuple

import numpy as np
import tensorflow as tf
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
# Powers count in steps of 16-bit audio, so that the guard against digital silence fits a float16.
FULL_SCALE, SILENT_POWER = 2**15, 2**-13
POWER_FLOOR = 2**-18
# Training keeps each log power as one byte, in steps of 0.4 dB.
BYTE_ZERO, BYTE_STEP = math.log(POWER_FLOOR), 1 / 12
FEATURE_BYTES = math.prod(SPECTRUM_SHAPE) + math.prod(ENVELOPES_SHAPE)


class Views(NamedTuple):
    """Natural logs of power. The first two are (frame, step, band), over the frame's `level`."""

    spectrum: tf.Tensor
    envelopes: tf.Tensor
    level: tf.Tensor


def fourier_filters(window: int, hz: Array, rate: float) -> Array:
    """Hann-windowed cosines, then sines, as columns. Each sums to 0, and so ignores a DC offset."""
    taper = signal.windows.hann(window, sym=False) * 2 / window
    phase = 2 * np.pi * np.outer(np.arange(window), hz) / rate
    waves = np.hstack([np.cos(phase), np.sin(phase)])
    return np.asarray((waves - taper @ waves) * taper[:, None] * FULL_SCALE, np.float32)


def band_weights(hz: Array, centres: Array) -> Array:
    """Triangles that sum the power at `hz` into bands."""
    return np.stack([np.interp(hz, centres, peak) for peak in np.eye(len(centres))], 1).astype(np.float32)


SHORT_HZ = np.geomspace(156 + 3000, 7300 + 3000, 32) - 3000
LONG_HZ = np.geomspace(45 + 700, 1500 + 700, 56) - 700
SHORT_FILTERS = fourier_filters(SHORT_WINDOW, SHORT_HZ, RATE)
LONG_FILTERS = fourier_filters(LONG_WINDOW, LONG_HZ, RATE / DECIMATION)
ANTI_ALIAS: Array = signal.firwin(32, 1900, fs=RATE).astype(np.float32)
LOW_WEIGHTS = band_weights(LONG_HZ, np.geomspace(45 + 400, 1500 + 400, LOW_BANDS) - 400)
HIGH_WEIGHTS = band_weights(SHORT_HZ, np.geomspace(1480 + 1000, 7300 + 1000, HIGH_BANDS + 1) - 1000)[:, 1:]
ENVELOPE_WEIGHTS = band_weights(SHORT_HZ, np.geomspace(156 + 500, 5500 + 500, ENVELOPE_BANDS) - 500)


def slide(samples: tf.Tensor, filters: Array, hop: int, steps: int) -> tf.Tensor:
    """Applies the filters every `hop` samples. A hop's samples become channels, which runs fastest."""
    taps = -(-len(filters) // hop)
    kernel = np.pad(filters, ((0, taps * hop - len(filters)), (0, 0))).reshape(taps, 1, hop, -1)
    length = (steps + taps - 1) * hop
    fitted = tf.pad(samples[:, :length], ((0, 0), (0, max(0, length - samples.shape[1]))))
    return tf.nn.conv2d(tf.reshape(fitted, (samples.shape[0], -1, 1, hop)), kernel, 1, "VALID")


def decimate(frames: tf.Tensor) -> tf.Tensor:
    """A convolution with one output channel costs as much as one with eight, so each step gives eight."""
    hop = 8 * DECIMATION
    delayed = [np.pad(ANTI_ALIAS, (delay, hop - delay)) for delay in range(0, hop, DECIMATION)]
    return tf.reshape(slide(frames, np.stack(delayed, 1), hop, RATE // hop), (frames.shape[0], -1))


def bands(squares: tf.Tensor, weights: Array) -> tf.Tensor:
    summed = tf.nn.conv2d(squares, np.vstack([weights, weights])[None, None], 1, "VALID")
    return tf.reshape(summed, (squares.shape[0], -1, weights.shape[1]))


def views_of(frames: tf.Tensor) -> Views:
    """Takes frames at any level."""
    short = tf.square(slide(frames[:, SHORT_OFFSET:], SHORT_FILTERS, SHORT_HOP, SHORT_STEPS))
    long = tf.square(slide(decimate(frames), LONG_FILTERS, LONG_HOP, LONG_STEPS))
    run = (SHORT_PER_LONG, 1)
    high = bands(tf.nn.avg_pool2d(short, run, run, "VALID"), HIGH_WEIGHTS)
    spectrum = tf.concat([bands(long, LOW_WEIGHTS), high], 2)
    power = tf.reduce_mean(tf.reshape(spectrum, (frames.shape[0], -1)), 1) + SILENT_POWER
    gain = tf.reshape(1 / power, (-1, 1, 1))
    return Views(
        tf.math.log(spectrum * gain + POWER_FLOOR),
        tf.math.log(bands(short, ENVELOPE_WEIGHTS) * gain + POWER_FLOOR),
        tf.math.log(power),
    )


def feature_bytes(frames: tf.Tensor) -> tf.Tensor:
    values = tf.concat([tf.reshape(view, (frames.shape[0], -1)) for view in views_of(frames)[:2]], 1)
    return tf.saturate_cast((values - BYTE_ZERO) / BYTE_STEP + 0.5, tf.uint8)


def views_from_bytes(features: tf.Tensor) -> list[tf.Tensor]:
    values = tf.cast(features, tf.float32) * BYTE_STEP + BYTE_ZERO
    spectrum, envelopes = tf.split(values, [math.prod(SPECTRUM_SHAPE), -1], 1)
    return [tf.reshape(spectrum, (-1, *SPECTRUM_SHAPE, 1)), tf.reshape(envelopes, (-1, *ENVELOPES_SHAPE, 1))]
