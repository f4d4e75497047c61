"""Writes the networks as TensorFlow Lite graphs, each with one flat input and one flat output."""

from collections.abc import Callable
from functools import partial
from pathlib import Path

import keras
import tensorflow as tf

from reading import read_frame
from sound import RATE


def to_tflite(function: Callable[[tf.Tensor], tf.Tensor], input_size: int, half: bool = True) -> bytes:
    """`half` stores the weights as float16, to halve the file. The arithmetic stays float32."""
    graph = tf.function(function)
    concrete = graph.get_concrete_function(tf.TensorSpec((1, input_size)))
    converter = tf.lite.TFLiteConverter.from_concrete_functions([concrete])
    if half:
        converter.optimizations = [tf.lite.Optimize.DEFAULT]
        converter.target_spec.supported_types = [tf.float16]
    return bytes(converter.convert())


def write_snore_network(network: keras.Model, path: Path) -> None:
    path.write_bytes(to_tflite(partial(read_frame, network), RATE))
