"""The trainable part of the model, from the front end's two views to three logits."""

from typing import Any

import keras
from keras import layers

from frontend import ENVELOPES_SHAPE, SPECTRUM_SHAPE


def block(x: Any, channels: int, kernel: tuple[int, int], stride: tuple[int, int]) -> Any:
    x = layers.Conv2D(channels, kernel, stride, "same", use_bias=False)(x)
    return layers.ReLU()(layers.BatchNormalization(momentum=0.95)(x))


def build_network() -> keras.Model:
    spectrum, envelopes = keras.Input((*SPECTRUM_SHAPE, 1)), keras.Input((*ENVELOPES_SHAPE, 1))
    x = block(layers.Rescaling(0.3, 2)(spectrum), 16, (5, 5), (2, 2))
    x = block(x, 32, (3, 3), (2, 2))
    x = block(x, 32, (3, 3), (1, 1))
    x = block(x, 48, (3, 3), (2, 2))
    y = block(layers.Rescaling(0.3, 1.5)(envelopes), 16, (15, 1), (5, 1))
    y = block(y, 24, (4, 3), (4, 2))
    y = block(y, 24, (3, 3), (2, 2))
    z = layers.Concatenate()([layers.Reshape((6, 1, -1))(view) for view in (x, y)])
    z = block(block(z, 56, (1, 1), (1, 1)), 56, (3, 1), (1, 1))
    z = layers.Dropout(0.2)(layers.GlobalAveragePooling2D()(z))
    return keras.Model([spectrum, envelopes], layers.Dense(3)(z))
