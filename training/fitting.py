"""The training loop."""

from typing import NamedTuple

import keras
import numpy as np
import tensorflow as tf

from dataset import Frames
from muon import Muon
from network import TEACHER_OUTPUTS, build_network, views_from_bytes
from sound import Array, Label

SEED = 1
BATCH = 128
ROUND_STEPS = 100
LABEL_SMOOTHING = 0.02
TEACHER_WEIGHT = 0.7
HARD_NEGATIVE_POWER = 0.35


class Batch(NamedTuple):
    features: Array
    labels: Array
    teacher: Array


def teacher_targets(parts: list[Frames]) -> Array:
    """What YAMNet made of each frame's dry sound, as half-whitened principal components."""
    scores = [np.sqrt(part.teacher_scores.astype(np.float32)) for part in parts]
    variances, axes = np.linalg.eigh(np.cov(np.concatenate(scores).T))
    projection = axes[:, -TEACHER_OUTPUTS:] / variances[-TEACHER_OUTPUTS:] ** 0.25
    targets = np.concatenate(
        [(s @ projection)[part.teacher_rows] for s, part in zip(scores, parts, strict=True)]
    )
    targets -= targets.mean(0)
    return np.asarray(targets / targets.std(), np.float32)


def warp_bands(spectrum: tf.Tensor) -> tf.Tensor:
    """Bends the frequency axis, as another throat would, so that no stored frame comes twice."""
    bands = tf.range(spectrum.shape[2], dtype="float32")
    bends = tf.stack([tf.sin(bands * np.pi / 80), 0.5 * tf.sin(bands * np.pi / 32)])
    sources = tf.clip_by_value(bands + tf.random.normal((BATCH, 2), stddev=1.2) @ bends, 0, bands[-1])
    return (spectrum[..., 0] @ tf.nn.relu(1 - abs(sources[:, None] - bands[:, None])))[..., None]


def fit(parts: list[Frames], rounds: int) -> keras.Model:
    keras.utils.set_random_seed(SEED)
    # The order of sums, and so the result, would otherwise depend on the number of cores.
    tf.config.threading.set_intra_op_parallelism_threads(1)
    rng = np.random.default_rng(SEED)
    network = build_network()
    optimiser = Muon(network.trainable_variables)

    def learn(batch: Batch, pace: tf.Tensor) -> tf.Tensor:
        spectrum, envelopes = views_from_bytes(batch.features)
        with tf.GradientTape() as tape:
            logits, imitation = network([warp_bands(spectrum), envelopes], training=True)
            truth = tf.one_hot(batch.labels, len(Label))
            loss = tf.reduce_mean(keras.losses.categorical_crossentropy(truth, logits, True, LABEL_SMOOTHING))
            loss += TEACHER_WEIGHT * tf.reduce_mean(tf.square(imitation - batch.teacher))
        optimiser.descend(tape, loss, pace)
        return tf.nn.softmax(logits)[:, Label.SNORE]

    step = tf.function(learn)
    features = [row for part in parts for row in part.features]
    labels, teacher = np.concatenate([part.labels for part in parts]), teacher_targets(parts)
    sounds = np.concatenate([part.sounds * len(parts) + index for index, part in enumerate(parts)])
    negative = labels != Label.SNORE
    # How much like snoring each sound has lately seemed. Those that fool the network come more often.
    snore_sums, counts = np.full(sounds.max() + 1, 0.4), np.full(sounds.max() + 1, 2.0)
    progress = np.linspace(0, 1, rounds * ROUND_STEPS, dtype=np.float32).reshape(rounds, -1)

    for done, paces in enumerate(np.interp(progress, [0, 0.005, 0.25, 1], [0, 1, 1, 0])):
        odds = (snore_sums / counts + 0.01)[sounds] ** HARD_NEGATIVE_POWER
        odds = np.where(negative, odds / odds[negative].mean(), 1)
        drawn = rng.choice(len(labels), (ROUND_STEPS, BATCH), p=odds / odds.sum())
        batches = (
            Batch(np.stack([features[row] for row in rows]), labels[rows], teacher[rows]) for rows in drawn
        )
        snore = np.stack([step(b, tf.constant(p, "float32")) for b, p in zip(batches, paces, strict=True)])
        snore_sums = 0.9 * snore_sums + np.bincount(sounds[drawn].ravel(), snore.ravel(), len(counts))
        counts = 0.9 * counts + np.bincount(sounds[drawn].ravel(), None, len(counts))
        print(
            f"round {done + 1} of {rounds}: {np.mean((snore > 0.5) == negative[drawn]):.1%} wrong", flush=True
        )
    return keras.Model(network.inputs, network.outputs[0])
