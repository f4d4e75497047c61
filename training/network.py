"""The trainable part of the model, from the front end's two views to three logits."""

import math
from typing import Any

import keras
from keras import layers, ops

from frontend import BYTE_STEP, BYTE_ZERO, ENVELOPES_SHAPE, SPECTRUM_SHAPE
from sound import Array, Label

TEACHER_OUTPUTS = 32
Size = int | tuple[int, int]


def views_from_bytes(features: Array) -> list[Any]:
    values = ops.cast(features, "float32") * BYTE_STEP + BYTE_ZERO
    spectrum, envelopes = ops.split(values, [math.prod(SPECTRUM_SHAPE)], 1)
    return [
        ops.reshape(spectrum, (-1, *SPECTRUM_SHAPE, 1)),
        ops.reshape(envelopes, (-1, *ENVELOPES_SHAPE, 1)),
    ]


def block(x: Any, channels: int, kernel: Size, stride: Size = 1) -> Any:
    x = layers.Conv2D(channels, kernel, stride, "same", use_bias=False)(x)
    return layers.ReLU()(layers.BatchNormalization(momentum=0.98)(x))


def timbre(spectrum: Any) -> Any:
    # Each band's change about its own mean is the same in any room and on any microphone.
    change = spectrum - ops.mean(spectrum, 1, keepdims=True)
    x = block(layers.Concatenate()([0.3 * spectrum + 2, 0.6 * change]), 16, 5, 2)
    return block(block(block(x, 32, 3, 2), 32, 3), 64, 3, 2)


def flutter(envelopes: Any) -> Any:
    ripple = envelopes - layers.AveragePooling2D((15, 1), 1, "same")(envelopes)
    x = block(block(ripple, 16, (6, 3), 2), 32, (8, 1), (2, 1))
    return block(layers.AveragePooling2D((5, 1))(x), 32, 3, 2)


def build_network() -> keras.Model:
    """The second output imitates the teacher, and serves only in training."""
    spectrum, envelopes = keras.Input((*SPECTRUM_SHAPE, 1)), keras.Input((*ENVELOPES_SHAPE, 1))
    x = layers.Concatenate()(
        [layers.Reshape((6, 1, -1))(view) for view in (timbre(spectrum), flutter(envelopes))]
    )
    x = block(x, 112, 1)
    x = layers.Dropout(0.15)(layers.GlobalAveragePooling2D()(x + block(x, 112, (3, 1))))
    return keras.Model([spectrum, envelopes], [layers.Dense(len(Label))(x), layers.Dense(TEACHER_OUTPUTS)(x)])
