"""Trains the voice network on a corpus's snorers and writes it as a TensorFlow Lite file."""

import argparse
from pathlib import Path

import keras
import numpy as np
import tensorflow as tf

from export import to_tflite
from prepare import lessons_by_fold
from sound import Array
from voice_examples import examples_of, sleepers_in
from voice_network import WINDOW, build_network, features
from yamnet import Yamnet

EXAMPLES_EACH = 56
EPOCHS, BATCH = 7, 256
SHARPNESS, MARGIN = 12, 0.15


def fit(examples: Array, labels: Array) -> keras.Model:
    """Draws each sleeper's prints towards a direction of their own, by a margin."""
    network = build_network(examples[::50].astype(np.float32))
    sleepers = labels.max() + 1
    cosines = keras.layers.Dense(sleepers, use_bias=False, kernel_constraint=keras.constraints.UnitNorm())

    def loss(truth: tf.Tensor, likeness: tf.Tensor) -> tf.Tensor:
        wanted = tf.one_hot(tf.reshape(tf.cast(truth, tf.int32), (-1,)), sleepers)
        return tf.nn.softmax_cross_entropy_with_logits(wanted, SHARPNESS * (likeness - MARGIN * wanted))

    steps = EPOCHS * len(labels) // BATCH
    optimizer = keras.optimizers.AdamW(keras.optimizers.schedules.CosineDecay(6e-3, steps), 0.05)
    model = keras.Sequential([network, cosines])
    model.compile(optimizer, loss, jit_compile=False)
    for batch in np.random.default_rng(0).integers(len(labels), size=(steps, BATCH)):
        model.train_on_batch(examples[batch].astype(np.float32), labels[batch])
    return network


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("corpus", type=Path)
    parser.add_argument("yamnet", type=Path)
    parser.add_argument("work", type=Path, help="the folder that prepare.py filled")
    parser.add_argument("output", type=Path)
    args = parser.parse_args()
    keras.utils.set_random_seed(0)
    folds = lessons_by_fold(args.corpus, Yamnet(args.yamnet), args.work)
    sleepers = list(sleepers_in([lesson for fold in folds for lesson in fold]).values())
    network = fit(*examples_of(np.random.default_rng(0), sleepers, EXAMPLES_EACH))
    args.output.write_bytes(to_tflite(lambda window: network(features(window)), WINDOW))


if __name__ == "__main__":
    main()
