"""Writes meter.tflite, the detector's level meter. It is fixed filters, and nothing in it is learnt.

Each of ten 100 ms readings gives five levels: the whole sound's, then each band's. No filter reaches
outside its reading, so the result does not depend on which readings share a call.
"""

from itertools import pairwise
from pathlib import Path

import numpy as np
import tensorflow as tf
from numpy.typing import NDArray
from scipy import signal

from sound import RATE

OUTPUT = Path(__file__).resolve().parent.parent / "assets/models/meter.tflite"
READINGS = 10
READING = RATE // READINGS
LOW_EDGES_HZ = (75, 175, 455)
HIGH_EDGES_HZ = (455, 1200, 3200)
FLOOR_DBFS = -100

HOP = 20
TAPS = 3 * HOP
STEPS = (READING - TAPS) // HOP + 1
# Eight outputs a step cost no more than one, so each filter is read at several delays.
LOW_PASS_READS = 2
HIGH_BAND_READS = (2, 4)

Weights = NDArray[np.float64]


def delayed(edges_hz: tuple[int, ...], reads: int) -> list[Weights]:
    spare = HOP - HOP // reads
    is_low_pass = len(edges_hz) == 1
    taps = signal.firwin(TAPS - spare, edges_hz, window=("kaiser", 3), pass_zero=is_low_pass, fs=RATE)
    if not is_low_pass:
        # A true null at 0 Hz keeps hum out.
        taper = signal.windows.kaiser(len(taps), 3)
        taps -= taper * taps.sum() / taper.sum()
    return [np.pad(taps, (delay, spare - delay)) for delay in range(0, HOP, HOP // reads)]


def filter_bank() -> tuple[Weights, Weights]:
    """A low pass and the two high bands, and the weights that average their squares into bands."""
    filters = delayed((RATE * LOW_PASS_READS // HOP // 2,), LOW_PASS_READS)
    weights = [np.zeros(2)] * LOW_PASS_READS
    for band, (edges, reads) in enumerate(zip(pairwise(HIGH_EDGES_HZ), HIGH_BAND_READS, strict=True)):
        filters += delayed(edges, reads)
        weights += [np.eye(2)[band] / reads] * reads
    return np.stack(filters, 1), np.stack(weights)


def low_spectrum() -> tuple[Weights, Weights]:
    """The low bands need sharper edges, which a Fourier transform of the low-passed sound gives."""
    count = STEPS * LOW_PASS_READS
    time = np.arange(count) * HOP / LOW_PASS_READS / RATE
    hz = np.arange(LOW_EDGES_HZ[0] + READINGS / 2, LOW_EDGES_HZ[-1], READINGS)
    window = signal.windows.tukey(count, 0.75, sym=False)
    waves = window[:, None] * np.exp(2j * np.pi * time[:, None] * hz)
    scale = 2 * READINGS * time[1] / np.sum(window**2)
    weights = np.stack([scale * ((low < hz) & (hz < high)) for low, high in pairwise(LOW_EDGES_HZ)], 1)
    return np.hstack([waves.real, waves.imag]), np.vstack([weights, weights])


def powers(samples: tf.Tensor) -> tf.Tensor:
    filters, high_weights, waves, low_weights = (
        tf.constant(each, tf.float32) for each in (*filter_bank(), *low_spectrum())
    )
    readings = tf.reshape(samples, (READINGS, READING))
    # A microphone's DC offset is not sound.
    sound = readings - tf.reduce_mean(readings, 1, keepdims=True)
    whole = tf.reduce_mean(tf.square(sound), 1, keepdims=True)
    kernel = tf.reshape(filters, (1, TAPS // HOP, HOP, -1))
    filtered = tf.nn.conv2d(tf.reshape(sound, (1, READINGS, -1, HOP)), kernel, 1, "VALID")
    high = tf.reshape(tf.reduce_mean(tf.square(filtered), 2), (READINGS, -1)) @ high_weights
    low_passed = tf.slice(filtered, (0, 0, 0, 0), (1, READINGS, STEPS, LOW_PASS_READS))
    low = tf.square(tf.reshape(low_passed, (READINGS, -1)) @ waves) @ low_weights
    return tf.concat([whole, low, high], 1)


def levels(samples: tf.Tensor) -> tf.Tensor:
    """In dB over the floor, which digital silence reads as."""
    return tf.math.log(powers(samples) * 10 ** (-FLOOR_DBFS / 10) + 1) * (10 / np.log(10))


def main() -> None:
    graph = tf.function(levels, autograph=False)
    signature = graph.get_concrete_function(tf.TensorSpec((1, RATE), name="samples"))
    OUTPUT.write_bytes(tf.lite.TFLiteConverter.from_concrete_functions([signature], graph).convert())


if __name__ == "__main__":
    main()
