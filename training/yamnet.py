"""YAMNet, which names 521 kinds of sound."""

from pathlib import Path

import numpy as np
import tensorflow as tf
from tensorflow.lite.tools import flatbuffer_utils

from sound import TICK, Array, excerpt

WINDOW, EMBEDDING_SIZE = 15_600, 1024
SPEECH, SNORING = 0, 38


class Yamnet:
    def __init__(self, path: Path) -> None:
        model = flatbuffer_utils.read_model(str(path))
        graph = model.subgraphs[0]
        # The file gives only the scores, so the layer under them becomes a second output.
        shapes = [list(tensor.shape) for tensor in graph.tensors]
        graph.outputs = [*graph.outputs, shapes.index([1, 1, 1, EMBEDDING_SIZE])]
        content = bytes(flatbuffer_utils.convert_object_to_bytearray(model))
        self.model = tf.lite.Interpreter(model_content=content, num_threads=1)
        self.model.allocate_tensors()
        self.source = self.model.get_input_details()[0]["index"]
        self.scores, self.embedding = (output["index"] for output in self.model.get_output_details())
        # It has never heard a snore rise out of digital silence.
        self.hiss = np.random.default_rng(0).normal(0, 3e-4, WINDOW).astype(np.float32)

    def listen(self, samples: Array, middle: int) -> None:
        window = excerpt(samples, middle + WINDOW // 2, WINDOW)
        self.model.set_tensor(self.source, window * 0.5 / (np.abs(window).max() + 1e-9) + self.hiss)
        self.model.invoke()

    def hear(self, samples: Array, tick: int) -> Array:
        """Its scores for the second around `tick`."""
        self.listen(samples, tick * TICK)
        return np.asarray(self.model.get_tensor(self.scores)[0], np.float16)

    def embed(self, frame: Array) -> Array:
        """All that it hears in a frame, as bytes."""
        self.listen(frame, len(frame) // 2)
        return np.asarray(self.model.get_tensor(self.embedding).ravel().astype(int) + 128, np.uint8)
