"""Trains the snore model: python train.py CORPUS_FOLDER OUTPUT.tflite"""

import argparse
from pathlib import Path

import keras
import numpy as np

from corpus import read_corpus
from dataset import draw_frames, synthesise
from export import to_tflite
from network import build_network

SEED, FRAMES, EPOCHS, BATCH = 1, 100_000, 3, 128


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("corpus", type=Path)
    parser.add_argument("output", type=Path)
    args = parser.parse_args()
    keras.utils.set_random_seed(SEED)
    rng = np.random.default_rng(SEED)
    frames = draw_frames(read_corpus(args.corpus) + synthesise(rng), FRAMES, rng)
    network = build_network()
    rate = keras.optimizers.schedules.CosineDecay(4e-3, FRAMES * EPOCHS // BATCH)
    loss = keras.losses.SparseCategoricalCrossentropy(from_logits=True)
    network.compile(keras.optimizers.AdamW(rate, 0.05), loss, metrics=["accuracy"])
    network.fit([frames.spectra, frames.envelopes], frames.labels, BATCH, EPOCHS, verbose=2)
    args.output.write_bytes(to_tflite(network))


if __name__ == "__main__":
    main()
