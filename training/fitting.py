"""The network's training loop."""

from typing import NamedTuple

import keras
import numpy as np
import tensorflow as tf

from dataset import Frames
from frontend import views_from_bytes
from muon import Muon
from network import build_network
from sound import Array, Label

SEED = 1
BATCH = 128
ROUND_STEPS = 100
LABEL_SMOOTHING = 0.01
# How far the teacher's opinion moves a snore's label, and any other sound's.
SWAY_OVER_SNORES, SWAY_OVER_OTHERS = 0.25, 0.15


class Course(NamedTuple):
    rounds: int
    speech_weight: float
    imitation_weight: float
    # From 0 to 1: how much more often the sounds that fool the network come.
    hard_negative_power: float


FIRST_COURSE = Course(rounds=42, speech_weight=0.6, imitation_weight=1, hard_negative_power=0.35)
FINAL_COURSE = Course(rounds=90, speech_weight=0.8, imitation_weight=3, hard_negative_power=0.5)


class Targets(NamedTuple):
    labels: Array
    speech: Array
    summary: Array


def targets_of(frames: Frames) -> Targets:
    is_snore = frames.labels == Label.SNORE
    snore = is_snore + np.where(is_snore, SWAY_OVER_SNORES, SWAY_OVER_OTHERS) * (frames.snore - is_snore)
    labels = np.array([[0, 0.5, 0.5], [0, 1, 0], [0, 0, 1]])[frames.labels] * (1 - snore[:, None])
    labels[:, Label.SNORE] = snore
    return Targets(labels, frames.speech[:, None], frames.summary)


def vary(spectrum: tf.Tensor) -> tf.Tensor:
    """Bends and colours the bands, as another throat would, so that no stored frame comes twice."""
    bands = tf.range(spectrum.shape[2], dtype="float32")
    bends = tf.stack([tf.sin(bands * np.pi / 80), 0.5 * tf.sin(bands * np.pi / 32)])
    sources = tf.clip_by_value(bands + tf.random.normal((BATCH, 2), stddev=1.2) @ bends, 0, bands[-1])
    colour = tf.random.normal((BATCH, 1, 4), stddev=0.3) @ tf.cos(tf.range(1.0, 5)[:, None] * bands / 20)
    return spectrum @ tf.nn.relu(1 - abs(sources[:, None] - bands[:, None])) + colour


def loss_of(outputs: Targets, truth: Targets, course: Course) -> tf.Tensor:
    is_recorded = tf.reduce_any(truth.summary != 0, 1, keepdims=True)
    labels = keras.losses.categorical_crossentropy(truth.labels, outputs.labels, True, LABEL_SMOOTHING)
    speech = keras.losses.binary_crossentropy(truth.speech, outputs.speech, True)
    imitation = tf.reduce_mean(tf.where(is_recorded, outputs.summary - truth.summary, 0) ** 2, 1)
    return tf.reduce_mean(labels + course.speech_weight * speech + course.imitation_weight * imitation)


def untrained_network() -> keras.Model:
    keras.utils.set_random_seed(SEED)
    return build_network()


def fit(network: keras.Model, parts: list[Frames], course: Course, trust: Array | float = 1) -> None:
    """Draws each frame in proportion to the `trust` in its label."""
    rng = np.random.default_rng(SEED)
    optimiser = Muon(network.trainable_variables)

    def learn(features: Array, truth: Targets, pace: tf.Tensor) -> tf.Tensor:
        spectrum, envelopes = views_from_bytes(features)
        with tf.GradientTape() as tape:
            outputs = Targets(*network([vary(spectrum)[..., None], envelopes[..., None]], training=True))
            loss = loss_of(outputs, truth, course)
        optimiser.descend(tape, loss, pace)
        return tf.nn.softmax(outputs.labels)[:, Label.SNORE]

    compiled = tf.function(learn)
    features = [row for part in parts for row in part.features]
    targets = [np.concatenate(each, dtype=np.float32) for each in zip(*map(targets_of, parts), strict=True)]

    def step(rows: Array, pace: float) -> tf.Tensor:
        truth = Targets(*(target[rows] for target in targets))
        return compiled(np.stack([features[row] for row in rows]), truth, tf.constant(pace, "float32"))

    lessons = np.concatenate([part.lessons * len(parts) + index for index, part in enumerate(parts)])
    negative = np.concatenate([part.labels for part in parts]) != Label.SNORE
    # How much like snoring each sound has lately seemed. Those that fool the network come more often.
    snore_sums, counts = np.full(lessons.max() + 1, 0.4), np.full(lessons.max() + 1, 2.0)
    progress = np.linspace(0, 1, course.rounds * ROUND_STEPS).reshape(-1, ROUND_STEPS)

    for done, paces in enumerate(np.interp(progress, [0, 0.005, 0.25, 1], [0, 1, 1, 0])):
        odds = (snore_sums / counts + 0.01)[lessons] ** course.hard_negative_power
        odds = trust * np.where(negative, odds / odds[negative].mean(), 1)
        drawn = rng.choice(len(odds), (ROUND_STEPS, BATCH), p=odds / odds.sum())
        snore = np.stack(list(map(step, drawn, paces)))
        snore_sums = 0.9 * snore_sums + np.bincount(lessons[drawn].ravel(), snore.ravel(), len(counts))
        counts = 0.9 * counts + np.bincount(lessons[drawn].ravel(), None, len(counts))
        wrong = np.mean((snore > 0.5) == negative[drawn])
        print(f"round {done + 1} of {course.rounds}: {wrong:.1%} wrong", flush=True)
