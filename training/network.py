"""The trainable part of the model, from the front end's two views to its scores."""

from typing import Any

import keras
import tensorflow as tf
from keras import layers, ops

from frontend import ENVELOPES_SHAPE, SPECTRUM_SHAPE
from sound import Label
from teacher import IMITATED

# How many principal components of YAMNet's embedding the network imitates.
EMBEDDING_AXES = 96

Size = int | tuple[int, int]


class Normalisation(layers.BatchNormalization):  # type: ignore[misc]
    """Keras's own takes a dozen passes over the data, where TensorFlow's fused operator takes two."""

    def call(self, x: tf.Tensor, training: bool = False) -> tf.Tensor:
        if not training:
            return super().call(x)
        x, mean, variance = tf.compat.v1.nn.fused_batch_norm(x, self.gamma, self.beta, epsilon=self.epsilon)
        for moving, now in ((self.moving_mean, mean), (self.moving_variance, variance)):
            moving.assign(self.momentum * moving + (1 - self.momentum) * now)
        return x


def block(x: Any, channels: int, kernel: Size, stride: Size = 1) -> Any:
    x = layers.Conv2D(channels, kernel, stride, "same", use_bias=False)(x)
    return layers.ReLU()(Normalisation(momentum=0.98)(x))


def timbre(spectrum: Any) -> Any:
    steady = ops.mean(spectrum, 1, keepdims=True)
    # A mean of logs, unlike the frame's level, hardly moves with a knock or a hum.
    shape = spectrum - ops.mean(steady, 2, keepdims=True)
    # Each band's change about its own mean is the same in any room and on any microphone.
    x = block(layers.Concatenate()([0.3 * shape, 0.6 * (spectrum - steady)]), 16, 4, 2)
    x = block(block(x, 32, 3, 2), 48, 3, 2)
    return x + block(x, 48, 3)


def flutter(envelopes: Any) -> Any:
    by_band = layers.Reshape((-1, 1, ENVELOPES_SHAPE[1]))(envelopes)
    ripple = by_band - layers.AveragePooling2D((15, 1), 1, "same")(by_band)
    x = block(layers.Reshape((*ENVELOPES_SHAPE, 1))(ripple), 16, (6, 2), 2)
    x = block(x, 24, (8, 1), (3, 1))
    return block(layers.AveragePooling2D((7, 1), padding="same")(x), 32, (1, 3), (1, 2))


def build_network() -> keras.Model:
    """Gives the labels' logits, the log odds of a typical snore and of speech, and its two imitations."""
    spectrum, envelopes = keras.Input((*SPECTRUM_SHAPE, 1)), keras.Input((*ENVELOPES_SHAPE, 1))
    x = layers.Concatenate()(
        [layers.Reshape((6, 1, -1))(view) for view in (timbre(spectrum), flutter(envelopes))]
    )
    x = block(x, 128, 1)
    x = x + block(x, 128, (3, 1))
    # The mean hears what lasts, and the maximum a snore's edge or a single syllable.
    x = layers.Concatenate()([layers.AveragePooling2D((6, 1))(x), layers.MaxPooling2D((6, 1))(x)])
    x = layers.Flatten()(block(layers.Dropout(0.1)(x), 256, 1))
    sizes = (len(Label), 1, 1, IMITATED, EMBEDDING_AXES)
    return keras.Model([spectrum, envelopes], [layers.Dense(size)(x) for size in sizes])
