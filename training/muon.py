"""The Muon optimiser, which gets far more out of a short CPU run than Adam alone.

Keras has one too, but it leaves convolution kernels to Adam.
"""

from typing import Any

import keras
import tensorflow as tf

KERNEL_RATE, KERNEL_DECAY, MOMENTUM = 0.02, 0.03, 0.9
ADAM_RATE = 4e-3


def orthogonalise(update: tf.Tensor) -> tf.Tensor:
    """Brings a kernel's singular values near 1 by Newton-Schulz steps."""
    matrix = tf.reshape(update, (-1, update.shape[-1])) / (tf.norm(update) + 1e-7)
    for _ in range(4):
        gram = tf.matmul(matrix, matrix, transpose_a=True)
        matrix = 3.4445 * matrix + matrix @ (2.0315 * gram @ gram - 4.775 * gram)
    return tf.reshape(matrix, update.shape)


class Muon:
    """Orthogonalised momentum for convolution kernels, and Adam for the other weights."""

    def __init__(self, weights: list[Any]) -> None:
        self.kernels = [weight for weight in weights if len(weight.shape) == 4]
        self.rest = [weight for weight in weights if len(weight.shape) != 4]
        self.momenta = [tf.Variable(tf.zeros(kernel.shape)) for kernel in self.kernels]
        self.adam = keras.optimizers.Adam()
        self.adam.build(self.rest)

    def descend(self, tape: tf.GradientTape, loss: tf.Tensor, pace: tf.Tensor) -> None:
        of_kernels, of_rest = tape.gradient(loss, (self.kernels, self.rest))
        self.adam.learning_rate = pace * ADAM_RATE
        self.adam.apply(of_rest, self.rest)
        for kernel, momentum, gradient in zip(self.kernels, self.momenta, of_kernels, strict=True):
            momentum.assign(MOMENTUM * momentum + gradient)
            update = orthogonalise(gradient + MOMENTUM * momentum) + KERNEL_DECAY * kernel
            kernel.assign_sub(pace * KERNEL_RATE * update)
