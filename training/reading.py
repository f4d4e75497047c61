"""A frame's reading: all that the graph gives the app, which detection/classifier/heardFrame.ts unpacks."""

import keras
import tensorflow as tf

from frontend import views_of

STEPS, BANDS = 8, 16
# In log odds. A real snore is less surely typical than it is a snore, which must not count against it.
USUAL_DOUBT = 0.4
# An unusual snorer must still be heard.
MAX_DOUBT = 1


def read_frame(network: keras.Model, frame: tf.Tensor) -> tf.Tensor:
    """The log odds of a snore, of breathing if it is none, and of speech; its loudness; its spectrum."""
    spectrum, envelopes, level = views_of(frame)
    spectrum, envelopes = tf.expand_dims(spectrum, 3), tf.expand_dims(envelopes, 3)
    logits, typical, speech, *_ = network([spectrum, envelopes])
    snore, breathing, other = tf.split(logits, 3, 1)
    any_snore = -tf.math.log(tf.exp(breathing - snore) + tf.exp(other - snore))
    doubt = tf.minimum((any_snore - typical) / 2 - USUAL_DOUBT, MAX_DOUBT)
    odds = [any_snore - doubt, breathing - other, speech]

    cell = (spectrum.shape[1] // STEPS, spectrum.shape[2] // BANDS)
    coarse = tf.reshape(tf.nn.avg_pool2d(spectrum, cell, cell, "VALID"), (1, STEPS, BANDS))
    breadth = tf.reduce_mean(coarse, 2)
    # A hum rules the frame's power, and hiss its mean over the bands, so loudness takes both.
    loudness = tf.reshape(2 * level, (1, 1)) + tf.reduce_max(breadth, 1, keepdims=True)
    bands = tf.reduce_sum(coarse * tf.expand_dims(tf.nn.softmax(2 * breadth), 2), 1)
    return tf.concat([*odds, loudness, bands - tf.reduce_mean(bands, 1, keepdims=True)], 1)
