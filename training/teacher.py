"""The teacher: a classifier on what YAMNet and Whisper hear in the dry sound, each erring elsewhere."""

from collections.abc import Callable, Iterable, Iterator
from typing import NamedTuple

import numpy as np
from scipy import ndimage, special
from sklearn.neural_network import MLPClassifier

from corpus import folds_of
from hearing import HOP_TICKS, Hearing, hops_of
from snores import lasting_levels, pauses, snoring_ticks
from sound import TICK, Array, Label, Sound, tick_levels
from yamnet import SNORING, SPEECH, Yamnet

IMITATED = 128
TEACHER_FOLDS, TEACHER_EPOCHS = 5, 12
MIN_SYNTHESISED_SNORE_SCORE = 0.15
TALK = ("speech", "made-speech")


class Notes(NamedTuple):
    """What the teacher makes of a sound, every HOP_TICKS."""

    snore: Array
    speech: Array
    # A summary of all that it hears, for the network to imitate. Synthesised sounds have zeros.
    summary: Array


class Lesson(NamedTuple):
    sound: Sound
    # The ticks at which the sound's label is true.
    ticks: Array
    notes: Notes


def audible_ticks(samples: Array) -> Array:
    levels = tick_levels(samples)
    over_own_noise = np.percentile(levels, 10) + 6
    return np.flatnonzero(levels > np.clip(over_own_noise, levels.max() - 25, levels.max() - 6))


def principal_components(sample: Array, count: int) -> Callable[[Array], Array]:
    """Projects rows on the sample's largest axes, in order and half whitened."""
    mean = sample.mean(0)
    centred = sample - mean
    variances, axes = np.linalg.eigh(centred.T @ centred)
    axes = (axes[:, -count:] / variances[-count:] ** 0.25)[:, ::-1].copy()
    axes /= (centred @ axes).std()
    return lambda rows: np.asarray((rows - mean) @ axes)


def components(rows: Array, count: int) -> Array:
    return principal_components(rows, count)(rows)


def at_hops(sound: Sound, by_tick: Array, reach: int) -> Array:
    near = ndimage.maximum_filter1d(by_tick, 2 * reach)
    return np.asarray(near[np.minimum(hops_of(sound), len(near) - 1)])


def at_ticks(sound: Sound, by_hop: Array) -> Array:
    return np.asarray(np.interp(np.arange(len(sound.samples) // TICK) + 0.5, hops_of(sound), by_hop))


def examples(sound: Sound, hearing: Hearing, likelihood: Array) -> Array:
    """1 for each hop that is a snore, 0 for one that is not, and NaN where that is unsure."""
    if sound.label != Label.SNORE:
        return np.zeros(len(likelihood))
    levels = lasting_levels(sound.samples)
    is_snore = snoring_ticks(levels, at_ticks(sound, likelihood))
    is_still = at_hops(sound, levels, HOP_TICKS) < np.percentile(levels, 15) + 5
    is_other = (is_still | (hearing.yamnet[:, SPEECH] > 0.6)) & ~at_hops(sound, is_snore, HOP_TICKS)
    return np.select([at_hops(sound, is_snore, 2), is_other], [1, 0], np.nan)


def first_guess(sound: Sound, hearing: Hearing) -> Array:
    """Whatever is loud and lasts is a snore, unless it is a voice. YAMNet alone is deaf to some snorers."""
    has_voices = sound.kind.endswith("-with-voices")
    return 1.0 * ((hearing.yamnet[:, SNORING] > 0.3) | (hearing.yamnet[:, SPEECH] < 0.3) & (not has_voices))


def judge(sounds: list[Sound], features: Array, truths: list[Array]) -> Array:
    """How likely each hop is a snore, by a classifier that never heard its group."""
    folds = np.repeat(folds_of(sounds, TEACHER_FOLDS), [len(truth) for truth in truths])
    truth, likelihood = np.concatenate(truths), np.empty(len(features))
    for fold in range(TEACHER_FOLDS):
        known = (folds != fold) & ~np.isnan(truth)
        classifier = MLPClassifier(96, alpha=0.15, learning_rate_init=0.002, random_state=fold)
        for _ in range(TEACHER_EPOCHS):
            classifier.partial_fit(features[known], truth[known], classes=[0, 1])
        likelihood[folds == fold] = classifier.predict_proba(features[folds == fold])[:, 1]
    return likelihood


def lessons_in(sound: Sound, notes: Notes) -> Iterator[Lesson]:
    if sound.label != Label.SNORE:
        yield Lesson(sound, audible_ticks(sound.samples), notes)
        return
    likelihood = at_ticks(sound, notes.snore)
    is_snore = snoring_ticks(lasting_levels(sound.samples), likelihood)
    if not is_snore.any():
        return
    yield Lesson(sound, np.flatnonzero(is_snore), notes)
    # Without these, a snorer's room and codec would pass for snoring.
    for pause in pauses(is_snore, likelihood)[:3]:
        first_hop = round(pause.start / HOP_TICKS)
        samples = sound.samples[pause.start * TICK : pause.stop * TICK]
        if tick_levels(samples).max() > -60:
            between = sound._replace(samples=samples, label=Label.OTHER, kind="between-snores")
            yield Lesson(between, audible_ticks(samples), Notes(*(note[first_hop:] for note in notes)))


def teach_recordings(sounds: list[Sound], hearings: list[Hearing]) -> list[list[Lesson]]:
    """Finds the snores, learns from them and finds them again. Returns each sound's lessons."""
    yamnet, whisper = (np.concatenate(rows, dtype=np.float32) for rows in zip(*hearings, strict=True))
    yamnet, whisper = components(np.sqrt(yamnet), 64), components(whisper / whisper.std(0), 160)
    ends = np.cumsum([len(hearing.yamnet) for hearing in hearings])[:-1]
    likelihoods = list(map(first_guess, sounds, hearings))
    for _ in range(2):
        truths = list(map(examples, sounds, hearings, likelihoods))
        likelihoods = np.split(judge(sounds, np.hstack([yamnet, whisper]), truths), ends)
    log_odds = special.logit(np.concatenate(likelihoods).clip(1e-3, 0.999))[:, None] + 4
    summary = np.hstack([log_odds, yamnet[:, :23], whisper[:, : IMITATED - 24]], dtype=np.float32)
    speech = [hearing.yamnet[:, SPEECH] for hearing in hearings]
    notes = map(Notes, likelihoods, speech, np.split(summary / summary.std(), ends))
    return [list(lessons_in(*pair)) for pair in zip(sounds, notes, strict=True)]


def teach_synthesised(sounds: Iterable[Sound], yamnet: Yamnet) -> Iterator[Lesson]:
    """Leaves out the snores in which YAMNet hears no likeness."""
    for sound in sounds:
        is_snore = sound.label == Label.SNORE
        notes = Notes(np.array([is_snore]), np.array([sound.kind in TALK]), np.zeros((1, IMITATED)))
        levels = tick_levels(sound.samples)
        if not is_snore:
            yield Lesson(sound, audible_ticks(sound.samples), notes)
        elif yamnet.hear(sound.samples, int(levels.argmax()))[SNORING] >= MIN_SYNTHESISED_SNORE_SCORE:
            yield Lesson(sound, np.flatnonzero(levels > levels.max() - 7), notes)
