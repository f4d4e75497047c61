"""A briefly trained network tries each fold's sounds first, and says which are worth more frames."""

from collections.abc import Iterator

import numpy as np
from scipy import special

from dataset import Frames, hops_at, notes_at, trust_in
from fitting import BATCH, train_network
from frontend import views_from_bytes
from sound import Array, Label
from teacher import Lesson

ROUNDS = 8


def snore_likelihoods(frames: Frames, others: list[Frames]) -> Array:
    network = train_network(others, ROUNDS)
    batches = np.array_split(frames.features, len(frames.labels) // BATCH)
    logits = [network.predict_on_batch(views_from_bytes(batch))[0] for batch in batches]
    return np.asarray(special.softmax(np.concatenate(logits), 1)[:, Label.SNORE])


def emphases(lessons: list[Lesson], frames: Frames, others: list[Frames]) -> Iterator[Array]:
    """For each labelled tick of the lessons that `frames` were drawn from. The scout learns from `others`."""
    likelihoods = snore_likelihoods(frames, others)
    for index, lesson in enumerate(lessons):
        is_snore, own = lesson.sound.label == Label.SNORE, frames.lessons == index
        heard, size = likelihoods[own], len(lesson.notes.snore)
        # A moment has few frames, so those of the whole sound speak for it too.
        overall = (heard.sum() + (0.5 if is_snore else 0.1)) / (len(heard) + 1)
        sums, counts = (np.bincount(frames.hops[own], each, size) for each in (heard, None))
        snore = ((sums + 2 * overall) / (counts + 2))[hops_at(lesson, lesson.ticks)]
        if is_snore:
            # What both the scout and the teacher doubt is rather a bark or a word.
            taught = special.logit(np.clip(notes_at(lesson, lesson.ticks).snore, 0.01, 0.99))
            yield trust_in(lesson) * special.expit(3 + special.logit(snore) + taught)
        else:
            yield (snore + 0.02) ** 0.7
