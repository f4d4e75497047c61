"""A second opinion on the snoring recordings, in which the teacher takes some barks and words for snores."""

from pathlib import Path

import numpy as np
from scipy import special

from dataset import Frames
from fitting import BATCH, untrained_network
from frontend import views_from_bytes
from sound import Array, Label

EVERY_NTH_FRAME = 4


def trust_in_frames(frames: Frames, held_out_weights: Path) -> Array:
    """Near 0 for a moment's frames if the teacher and a network that never heard it both doubt its snore."""
    network = untrained_network()
    network.load_weights(held_out_weights)
    rows = np.flatnonzero((frames.labels == Label.SNORE) & frames.summary.any(1))
    # The frames of one moment share the teacher's summary.
    moments = np.unique(frames.summary[rows], axis=0, return_inverse=True)[1]
    heard = rows[::EVERY_NTH_FRAME]
    batches = (views_from_bytes(frames.features[part]) for part in np.array_split(heard, len(heard) // BATCH))
    logits = [network.predict_on_batch([view[..., None] for view in views])[0] for views in batches]
    snore = special.softmax(np.concatenate(logits), 1)[:, Label.SNORE]
    sums, counts = (np.bincount(moments[::EVERY_NTH_FRAME], each, len(rows)) for each in (snore, None))
    ours = special.logit((sums + 0.5) / (counts + 1))[moments]
    trust = np.ones(len(frames.labels))
    trust[rows] = special.expit(2 + 2 * ours + special.logit(frames.snore[rows].clip(0.01, 0.99)))
    trust[rows] /= trust[rows].mean()
    return trust
