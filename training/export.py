"""Joins the front end and the trained network into one TensorFlow Lite file."""

import keras
import numpy as np
import tensorflow as tf

import frontend
from sound import RATE, Array


def slide(samples: tf.Tensor, filters: Array, hop: int, steps: int) -> tf.Tensor:
    """Applies the filters every `hop` samples. A hop's samples become channels, which runs fastest."""
    taps = -(-len(filters) // hop)
    kernel = np.pad(filters, ((0, taps * hop - len(filters)), (0, 0))).reshape(taps, 1, hop, -1)
    length = (steps + taps - 1) * hop
    fitted = tf.pad(samples[:, :length], ((0, 0), (0, max(0, length - samples.shape[1]))))
    return tf.nn.conv2d(tf.reshape(fitted, (1, -1, 1, hop)), kernel, 1, "VALID")


def decimate(frame: tf.Tensor) -> tf.Tensor:
    """A convolution with one output channel costs as much as one with eight, so each step gives eight."""
    hop = 8 * frontend.DECIMATION
    delayed = [
        np.pad(frontend.ANTI_ALIAS, (delay, hop - delay)) for delay in range(0, hop, frontend.DECIMATION)
    ]
    return tf.reshape(slide(frame, np.stack(delayed, 1), hop, RATE // hop), (1, -1))


def log_bands(squares: tf.Tensor, weights: Array) -> tf.Tensor:
    bands = tf.nn.conv2d(squares, np.vstack([weights, weights])[None, None], 1, "VALID")
    return tf.reshape(tf.math.log(bands + frontend.POWER_FLOOR), (1, -1, weights.shape[1], 1))


def views(frame: tf.Tensor) -> list[tf.Tensor]:
    """`frontend.features` in TensorFlow operators."""
    late = frame[:, frontend.SHORT_OFFSET :]
    short = tf.square(slide(late, frontend.SHORT_FILTERS, frontend.SHORT_HOP, frontend.SHORT_STEPS))
    long = tf.square(slide(decimate(frame), frontend.LONG_FILTERS, frontend.LONG_HOP, frontend.LONG_STEPS))
    run = (frontend.SHORT_PER_LONG, 1)
    high = log_bands(tf.nn.avg_pool2d(short, run, run, "VALID"), frontend.HIGH_WEIGHTS)
    spectrum = tf.concat([log_bands(long, frontend.LOW_WEIGHTS), high], 2)
    return [spectrum, log_bands(short, frontend.ENVELOPE_WEIGHTS)]


def to_tflite(network: keras.Model) -> bytes:
    frame = keras.Input((RATE,), batch_size=1, name="frame")
    model = keras.Model(frame, keras.layers.Softmax()(network(keras.layers.Lambda(views)(frame))))
    converter = tf.lite.TFLiteConverter.from_keras_model(model)
    # Weights are stored as float16 to halve the file. The arithmetic stays float32.
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.target_spec.supported_types = [tf.float16]
    return bytes(converter.convert())
