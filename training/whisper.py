"""The lower layers of Whisper's encoder, which tell apart sounds that YAMNet confuses."""

import numpy as np
import tensorflow as tf
from huggingface_hub import hf_hub_download
from safetensors.numpy import load_file

from sound import RATE, TICK, Array

LAYERS, HEADS, WIDTH = 4, 8, 512
WINDOW, HOP, MELS = 400, 160, 80
TOKENS_PER_TICK = 5
EXCERPT_TICKS = 55


def mel_weights() -> Array:
    """Slaney's mel scale: linear up to 1 kHz, and logarithmic above."""
    mels = np.linspace(0, 15 + 27 * np.log(8) / np.log(6.4), MELS + 2)
    edges = np.where(mels < 15, mels * 200 / 3, 1000 * 6.4 ** ((mels - 15) / 27))
    hz = np.fft.rfftfreq(WINDOW, 1 / RATE)
    bands = [np.interp(hz, edges[i : i + 3], [0, 2 / (edges[i + 2] - edges[i]), 0]) for i in range(MELS)]
    return np.stack(bands, 1).astype(np.float32)


class Whisper:
    """Hears a few seconds at a time. Its own library pads them to 30 s, at eight times the cost."""

    def __init__(self) -> None:
        self.weights = load_file(hf_hub_download("openai/whisper-base", "model.safetensors"))
        self.compiled = tf.function(self.encode, input_signature=[tf.TensorSpec([None])], autograph=False)

    def weight(self, name: str) -> Array:
        return np.asarray(self.weights.get(f"model.encoder.{name}", 0), np.float32).T

    def dense(self, x: tf.Tensor, name: str) -> tf.Tensor:
        return x @ self.weight(f"{name}.weight") + self.weight(f"{name}.bias")

    def norm(self, x: tf.Tensor, name: str) -> tf.Tensor:
        scale, offset = self.weight(f"{name}.weight"), self.weight(f"{name}.bias")
        return tf.nn.batch_normalization(x, *tf.nn.moments(x, [1], keepdims=True), offset, scale, 1e-5)

    def layer(self, x: tf.Tensor, name: str) -> tf.Tensor:
        normed = self.norm(x, f"{name}.self_attn_layer_norm")
        parts = (self.dense(normed, f"{name}.self_attn.{part}_proj") for part in "qkv")
        q, k, v = (tf.transpose(tf.reshape(part, (-1, HEADS, WIDTH // HEADS)), (1, 0, 2)) for part in parts)
        attention = tf.nn.softmax(tf.matmul(q * (WIDTH // HEADS) ** -0.5, k, transpose_b=True))
        attended = tf.reshape(tf.transpose(attention @ v, (1, 0, 2)), (-1, WIDTH))
        x += self.dense(attended, f"{name}.self_attn.out_proj")
        hidden = self.dense(self.norm(x, f"{name}.final_layer_norm"), f"{name}.fc1")
        return x + self.dense(tf.nn.gelu(hidden), f"{name}.fc2")

    def encode(self, samples: tf.Tensor) -> tf.Tensor:
        spectra = tf.signal.stft(tf.pad(samples, [[WINDOW // 2] * 2], "REFLECT"), WINDOW, HOP, WINDOW)[:-1]
        x = tf.math.log(tf.abs(spectra) ** 2 @ mel_weights() + 1e-10) / np.log(10)
        x = (tf.maximum(x, tf.reduce_max(x) - 8)[None] + 4) / 4
        for stride in (1, 2):
            x = tf.nn.conv1d(
                tf.pad(x, [[0, 0], [1, 1], [0, 0]]), self.weight(f"conv{stride}.weight"), stride, "VALID"
            )
            x = tf.nn.gelu(x + self.weight(f"conv{stride}.bias"))
        states = [x[0] + tf.constant(self.weight("embed_positions.weight").T)[: tf.shape(x)[1]]]
        for index in range(LAYERS):
            states.append(self.layer(states[-1], f"layers.{index}"))
        return tf.reduce_mean(tf.reshape(tf.add_n(states[2:]), (-1, TOKENS_PER_TICK, WIDTH)), 1)

    def hear(self, samples: Array) -> Array:
        """The states of layers 2 to 4 at each tick."""
        ticks = samples[: len(samples) // TICK * TICK].reshape(-1, TICK)
        excerpts = np.array_split(ticks, -(-len(ticks) // EXCERPT_TICKS))
        states = [self.compiled(part.ravel() * 0.5 / (np.abs(part).max() + 1e-9)) for part in excerpts]
        return np.asarray(np.concatenate(states), np.float16)
