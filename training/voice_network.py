"""The voice network: 0.8 s of one snore in, and numbers that tell sleepers apart out.

It shares nothing with the classifier, so retraining that forgets nobody's remembered voice.
"""

import keras
import numpy as np
import tensorflow as tf

from frontend import (
    DECIMATION,
    FULL_SCALE,
    SILENT_POWER,
    band_weights,
    bands,
    decimate,
    fourier_filters,
    slide,
)
from sound import RATE, Array

WINDOW = 12_800
WIDTH, PRINT_LENGTH = 96, 32
STEPS, SHORT_PER_STEP = 22, 8
SHORT_HOP = 64
POWER_FLOOR = 1e-4
FLUTTER_WINDOW = 4 * SHORT_PER_STEP

# Nothing above 4 kHz is used: there a recording says more of its microphone than of its sleeper.
LOW_HZ = np.geomspace(60 + 700, 1700 + 700, 64) - 700
SHORT_HZ = np.arange(1, 17) * 245.0 - 60
FLUTTER_HZ = np.geomspace(14 + 40, 120 + 40, 12) - 40
LOW_WEIGHTS = band_weights(LOW_HZ, np.geomspace(60 + 400, 1700 + 400, 48) - 400)
HIGH_WEIGHTS = np.eye(len(SHORT_HZ), dtype=np.float32)[:, 8:]
ENVELOPE_WEIGHTS = band_weights(SHORT_HZ, np.array([185, 920, 2400]))
SPECTRUM_BANDS = LOW_WEIGHTS.shape[1] + HIGH_WEIGHTS.shape[1]
FEATURES = SPECTRUM_BANDS + ENVELOPE_WEIGHTS.shape[1] * len(FLUTTER_HZ) + 1
SHORT_FILTERS = fourier_filters(2 * SHORT_HOP, SHORT_HZ, RATE)
LONG_FILTERS = fourier_filters(256, LOW_HZ, RATE / DECIMATION)
FLUTTER_FILTERS = fourier_filters(FLUTTER_WINDOW, FLUTTER_HZ, RATE / SHORT_HOP) / FULL_SCALE


def flutter(envelopes: tf.Tensor) -> tf.Tensor:
    """How fast each band's level flaps. No room or microphone changes that rate."""
    waves = tf.nn.conv2d(envelopes[..., None], FLUTTER_FILTERS[:, None, None], (SHORT_PER_STEP, 1), "VALID")
    rates = bands(tf.square(waves), np.eye(len(FLUTTER_HZ), dtype=np.float32))
    return tf.sqrt(tf.reshape(rates, (envelopes.shape[0], STEPS, -1)))


def features(windows: tf.Tensor) -> tf.Tensor:
    """For each 32 ms of windows at any level: its spectrum's shape, its flutter and its loudness."""
    short = tf.square(slide(windows, SHORT_FILTERS, SHORT_HOP, WINDOW // SHORT_HOP))
    long = tf.square(slide(decimate(windows)[:, 128:], LONG_FILTERS, 128, STEPS))
    run = (SHORT_PER_STEP, 1)
    high = bands(tf.nn.avg_pool2d(short, run, run, "VALID"), HIGH_WEIGHTS)[:, 2 : 2 + STEPS]
    spectrum = tf.concat([bands(long, LOW_WEIGHTS), high], 2)
    level = tf.reduce_mean(spectrum, 2, keepdims=True) + SILENT_POWER
    gain = 1 / tf.reduce_mean(level, 1, keepdims=True)
    shape = tf.math.log(spectrum / level + POWER_FLOOR)
    envelopes = tf.math.log(bands(short, ENVELOPE_WEIGHTS) * gain + POWER_FLOOR)
    return tf.concat([shape, flutter(envelopes), tf.sqrt(level * gain)], 2)


def by_loudness(inputs: list[tf.Tensor]) -> tf.Tensor:
    values, steps = inputs
    weights = steps[:, :, -1:]
    return tf.reduce_mean(values * weights, 1) / tf.reduce_mean(weights, 1)


def build_network(examples: Array) -> keras.Model:
    steps = keras.Input((STEPS, FEATURES))
    scaled = keras.layers.Normalization(mean=examples.mean((0, 1)), variance=examples.var((0, 1)))(steps)
    first = keras.layers.Dense(WIDTH, "relu")(scaled)
    second = keras.layers.Dense(WIDTH, "relu")(first)
    pooled = keras.layers.Lambda(by_loudness)([keras.layers.Concatenate()([scaled, first, second]), steps])
    pooled = keras.layers.Dropout(0.1)(keras.layers.BatchNormalization()(pooled))
    return keras.Model(steps, keras.layers.UnitNormalization()(keras.layers.Dense(PRINT_LENGTH)(pooled)))
