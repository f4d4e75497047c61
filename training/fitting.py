"""The network's training loop."""

from collections.abc import Callable
from typing import NamedTuple

import keras
import numpy as np
import tensorflow as tf

from dataset import Frames
from frontend import views_from_bytes
from muon import Muon
from network import EMBEDDING_AXES, build_network
from sound import Array, Label
from teacher import principal_components

SEED = 1
BATCH = 128
ROUNDS, ROUND_STEPS = 180, 100
LABEL_SMOOTHING = 0.01
# How far the teacher's opinion moves a snore's label, and any other sound's.
SWAY_OVER_SNORES, SWAY_OVER_OTHERS = 0.25, 0.15
TYPICAL_WEIGHT, SPEECH_WEIGHT, SUMMARY_WEIGHT, EMBEDDING_WEIGHT = 1.5, 0.8, 4, 4
# Synthesised and altered snores teach the network to hear any snorer, but they come close to creaks and
# growls. So a second output learns what is typical: natural snores, and not those.
NATURAL_SNORE_WEIGHT, UNNATURAL_SNORE_WEIGHT = 2.2, 0.2
# From 0 to 1: how much more often the sounds that fool the network come.
HARD_NEGATIVE_POWER = 0.2


class Targets(NamedTuple):
    labels: Array
    # As a target, the weight for it and the weight against it.
    typical: Array
    speech: Array
    summary: Array
    embedding: Array


def targets_of(frames: Frames, condense: Callable[[Array], Array]) -> Targets:
    is_snore = frames.labels == Label.SNORE
    snore = is_snore + np.where(is_snore, SWAY_OVER_SNORES, SWAY_OVER_OTHERS) * (frames.snore - is_snore)
    labels = np.array([[0, 0.5, 0.5], [0, 1, 0], [0, 0, 1]])[frames.labels] * (1 - snore[:, None])
    labels[:, Label.SNORE] = snore
    typical = np.c_[snore, 1 - snore] * np.where(is_snore, NATURAL_SNORE_WEIGHT, 1)[:, None]
    typical[is_snore & ~frames.is_natural] = 0, UNNATURAL_SNORE_WEIGHT
    embedding = [condense(np.sqrt(rows, dtype=np.float32)) for rows in np.array_split(frames.embeddings, 100)]
    return Targets(labels, typical, frames.speech[:, None], frames.summary, np.concatenate(embedding))


def joined_targets(parts: list[Frames]) -> Targets:
    sample = np.concatenate([part.embeddings[::16] for part in parts], dtype=np.float32)
    condense = principal_components(np.sqrt(sample), EMBEDDING_AXES)
    columns = zip(*(targets_of(part, condense) for part in parts), strict=True)
    return Targets(*(np.concatenate(column, dtype=np.float16) for column in columns))


def loss_of(outputs: Targets, truth: Targets) -> tf.Tensor:
    is_recorded = tf.reduce_any(truth.summary != 0, 1, keepdims=True)
    labels = keras.losses.categorical_crossentropy(truth.labels, outputs.labels, True, LABEL_SMOOTHING)
    typical = tf.reduce_sum(truth.typical * tf.nn.softplus(outputs.typical * [-1, 1]), 1)
    speech = keras.losses.binary_crossentropy(truth.speech, outputs.speech, True)
    summary = tf.reduce_mean(tf.where(is_recorded, outputs.summary - truth.summary, 0) ** 2)
    embedding = tf.reduce_mean((outputs.embedding - truth.embedding) ** 2)
    imitation = SUMMARY_WEIGHT * summary + EMBEDDING_WEIGHT * embedding
    return tf.reduce_mean(labels + TYPICAL_WEIGHT * typical + SPEECH_WEIGHT * speech) + imitation


def train_network(parts: list[Frames], rounds: int, without_source: str = "") -> keras.Model:
    keras.utils.set_random_seed(SEED)
    rng, network = np.random.default_rng(SEED), build_network()
    optimiser = Muon(network.trainable_variables)

    def learn(features: Array, truth: Targets, pace: tf.Tensor) -> tf.Tensor:
        with tf.GradientTape() as tape:
            outputs = Targets(*network(views_from_bytes(features), training=True))
            loss = loss_of(outputs, truth)
        optimiser.descend(tape, loss, pace)
        return tf.nn.softmax(outputs.labels)[:, Label.SNORE]

    compiled = tf.function(learn)
    features, targets = [row for part in parts for row in part.features], joined_targets(parts)

    def step(rows: Array, pace: float) -> tf.Tensor:
        truth = Targets(*(target[rows].astype(np.float32) for target in targets))
        return compiled(np.stack([features[row] for row in rows]), truth, tf.constant(pace, "float32"))

    lessons = np.concatenate([part.lessons * len(parts) + index for index, part in enumerate(parts)])
    negative = np.concatenate([part.labels for part in parts]) != Label.SNORE
    is_allowed = np.concatenate([part.sources[part.lessons] != without_source for part in parts])
    # How much like snoring each sound has lately seemed. Those that fool the network come more often.
    snore_sums, counts = np.full(lessons.max() + 1, 0.4), np.full(lessons.max() + 1, 2.0)
    progress = np.linspace(0, 1, rounds * ROUND_STEPS).reshape(-1, ROUND_STEPS)

    for done, paces in enumerate(np.interp(progress, [0, 0.005, 0.25, 1], [0, 1, 1, 0])):
        odds = (snore_sums / counts + 0.01)[lessons] ** HARD_NEGATIVE_POWER
        odds = is_allowed * np.where(negative, odds / odds[negative].mean(), 1)
        drawn = rng.choice(len(odds), (ROUND_STEPS, BATCH), p=odds / odds.sum())
        snore = np.stack(list(map(step, drawn, paces)))
        snore_sums = 0.9 * snore_sums + np.bincount(lessons[drawn].ravel(), snore.ravel(), len(counts))
        counts = 0.9 * counts + np.bincount(lessons[drawn].ravel(), None, len(counts))
        wrong = np.mean((snore > 0.5) == negative[drawn])
        print(f"round {done + 1} of {rounds}: {wrong:.1%} wrong", flush=True)
    return network
