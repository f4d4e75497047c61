"""YAMNet, which names 521 kinds of sound."""

from pathlib import Path

import numpy as np
import tensorflow as tf

from sound import TICK, Array, excerpt

WINDOW = 15_600
SPEECH, SNORING = 0, 38


class Yamnet:
    def __init__(self, path: Path) -> None:
        self.model = tf.lite.Interpreter(str(path), num_threads=1)
        self.model.allocate_tensors()
        self.source = self.model.get_input_details()[0]["index"]
        self.result = self.model.get_output_details()[0]["index"]
        # It has never heard a snore rise out of digital silence.
        self.hiss = np.random.default_rng(0).normal(0, 3e-4, WINDOW).astype(np.float32)

    def hear(self, samples: Array, tick: int) -> Array:
        """Its scores for the second around `tick`."""
        window = excerpt(samples, tick * TICK + WINDOW // 2, WINDOW)
        self.model.set_tensor(self.source, window * 0.5 / (np.abs(window).max() + 1e-9) + self.hiss)
        self.model.invoke()
        return np.asarray(self.model.get_tensor(self.result)[0], np.float16)
