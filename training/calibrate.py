"""Fits the rhythm weights to the held-out scenes, and reports the cross-validated error."""

import argparse
import json
import pickle
import subprocess
from collections import Counter
from pathlib import Path
from typing import NamedTuple

import numpy as np
from scipy import optimize, special

from corpus import FOLDS
from scenes import FRAME_TICKS, Scene
from sound import Array, Label

SNORE_CONFIDENCE = 0.6
OTHER_SOUNDS_TAKEN = 0.003
# What each kind of scene weighs in the fit. False alarms matter most.
SNORING = {"a few snores": 0.4, "short snores": 0.3, "steady snoring": 0.3}
NOT_SNORING = {"breathing": 2.0, "speech": 2.0, "other": 7.0, "rhythmic noise": 1.0}
RIDGE = 2e-3
SHARPNESS = 3


class Trials(NamedTuple):
    """One for each snore and each other recording. A trial is taken if any of its frames is."""

    kinds: Array
    groups: Array
    frames: Array
    firsts: Array


def list_trials(scenes: list[Scene]) -> Trials:
    kinds, groups, frames, offset = [], [], [], 0
    for scene in scenes:
        middles = np.array(scene.start_ticks) + (FRAME_TICKS - 1) / 2
        snores = [np.flatnonzero(abs(middles - tick) < FRAME_TICKS) for tick in scene.snore_ticks]
        for rows in filter(len, snores if scene.kind in SNORING else [np.arange(len(middles))]):
            kinds.append(scene.kind)
            groups.append(scene.group)
            frames.append(offset + rows)
        offset += len(middles)
    return Trials(
        np.array(kinds), np.array(groups), np.concatenate(frames), np.cumsum([0, *map(len, frames[:-1])])
    )


def gather_evidence(scenes: list[Scene], snore: Array) -> tuple[list[str], Array]:
    remaining = iter(snore.tolist())
    frames = [list(zip(scene.start_ticks, scene.powers, remaining, strict=False)) for scene in scenes]
    command, root = ["npx", "tsx", "training/evidence.ts"], Path(__file__).resolve().parent.parent
    rows = json.loads(subprocess.check_output(command, input=json.dumps(frames), text=True, cwd=root))
    return list(rows[0]), np.array([list(row.values()) for row in rows])


def fit_weights(evidence: Array, eligible: Array, trials: Trials) -> Array:
    """Logistic regression on a soft maximum over each trial's frames."""
    counts, importance = Counter(trials.kinds), SNORING | NOT_SNORING
    costs = np.array([importance[kind] / counts[kind] for kind in trials.kinds])
    costs *= np.logical_or.reduceat(eligible[trials.frames], trials.firsts)
    signs = np.where(np.isin(trials.kinds, list(SNORING)), -1, 1)

    def loss(parameters: Array) -> float:
        bias, weights = parameters[0], parameters[1:]
        scores = np.where(eligible, evidence @ weights + bias, -99)[trials.frames]
        best = np.logaddexp.reduceat(SHARPNESS * scores, trials.firsts) / SHARPNESS
        return float(costs @ np.logaddexp(0, signs * best) + RIDGE * weights @ weights)

    return np.asarray(optimize.minimize(loss, np.zeros(1 + evidence.shape[1])).x[1:]).round(3)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work", type=Path, help="the folder that cross_validate.py filled")
    parser.add_argument("output", type=Path)
    args = parser.parse_args()
    folders = [args.work / str(fold) for fold in range(FOLDS)]
    scenes = [scene for folder in folders for scene in pickle.loads((folder / "scenes.pickle").read_bytes())]
    snore = np.concatenate([np.load(folder / "held-out.npy") for folder in folders])[:, Label.SNORE]

    trials, eligible = list_trials(scenes), snore >= SNORE_CONFIDENCE
    names, evidence = gather_evidence(scenes, snore)
    weights = fit_weights(evidence, eligible, trials)
    scores = np.maximum.reduceat(np.where(eligible, evidence @ weights, -99)[trials.frames], trials.firsts)
    threshold = np.quantile(scores[trials.kinds == "other"], 1 - OTHER_SOUNDS_TAKEN)
    bias = round(special.logit(SNORE_CONFIDENCE) - threshold, 3)
    args.output.write_text(json.dumps(dict(zip(names, weights, strict=True), bias=bias), indent=2) + "\n")

    for kind in SNORING | NOT_SNORING:
        taken = scores[trials.kinds == kind] > threshold
        outcome = f"{np.mean(~taken):.1%} missed" if kind in SNORING else f"{np.mean(taken):.1%} taken"
        print(f"{kind}: {outcome} of {len(taken)}")
    snores = np.isin(trials.kinds, list(SNORING))
    groups, missed = trials.groups[snores], scores[snores] <= threshold
    mostly_missed = [missed[groups == group].mean() > 0.5 for group in set(groups)]
    print(f"snorers: {sum(mostly_missed)} of {len(mostly_missed)} lose more than half")


if __name__ == "__main__":
    main()
