"""Levels the lines of text, by finding the projection in which their ink is most concentrated."""

import math

import numpy as np
from PIL import Image

from triveni.ocr.cleaning import measure_dark_ink

REDUCTION_FACTOR = 2
MAX_POINT_COUNT = 40_000
MIN_INK_LEVEL = 60
MAX_SKEW_DEGREES = 15


class InkPoints:
    """A sample of the ink's coordinates, measured from the image's centre."""

    def __init__(self, image: Image.Image) -> None:
        ink = measure_dark_ink(np.asarray(image.reduce(REDUCTION_FACTOR)))
        rows, columns = np.nonzero(ink > MIN_INK_LEVEL)
        generator = np.random.default_rng(seed=0)
        indexes = generator.permutation(len(rows))[:MAX_POINT_COUNT]
        # Without the jitter, the pixel grid itself would make 0 degrees the sharpest projection.
        self.x = columns[indexes] + generator.random(len(indexes)) - ink.shape[1] / 2
        self.y = rows[indexes] + generator.random(len(indexes)) - ink.shape[0] / 2
        self.width = ink.shape[1]

    def measure_sharpness(self, degrees: float, convergence: float = 0) -> float:
        """`convergence` is the fraction by which the page is taller at its right edge than at its left."""
        if self.x.size == 0:
            return 0
        sine, cosine = math.sin(math.radians(degrees)), math.cos(math.radians(degrees))
        x, y = self.x * cosine + self.y * sine, self.y * cosine - self.x * sine
        levels = y / (1 + convergence * np.clip(x / self.width, -1, 1))
        counts = np.bincount((levels - levels.min()).astype(np.int64))
        return float(np.square(counts[3:] - counts[:-3]).sum())

    def find_skew(self, base_degrees: float = 0) -> float:
        offsets = sorted(np.arange(-MAX_SKEW_DEGREES, MAX_SKEW_DEGREES, 0.5).tolist(), key=abs)
        return float(max((base_degrees + offset for offset in offsets), key=self.measure_sharpness))


def is_sideways(image: Image.Image) -> bool:
    points = InkPoints(image)
    return points.measure_sharpness(points.find_skew(90)) > points.measure_sharpness(points.find_skew())


def find_distortion(image: Image.Image) -> tuple[float, float]:
    """Return the skew in degrees and the convergence, by a coarse and then a fine grid search."""
    points = InkPoints(image)
    degrees, convergence = points.find_skew(), 0.0
    steps = sorted(range(-6, 7), key=abs)
    for degree_step, convergence_step in ((0.3, 0.02), (0.06, 0.004)):
        grid = [
            (degrees + row * degree_step, convergence + column * convergence_step) for row in steps for column in steps
        ]
        degrees, convergence = max(grid, key=lambda candidate: points.measure_sharpness(*candidate))
    return degrees, convergence


def deskew_image(image: Image.Image) -> Image.Image:
    degrees, convergence = find_distortion(image)
    sine, cosine = math.sin(math.radians(degrees)), math.cos(math.radians(degrees))
    width = round(image.width * cosine + image.height * abs(sine))
    height = round(image.height * cosine + image.width * abs(sine))
    source_corners: list[float] = []
    for x_fraction, y_fraction in ((-0.5, -0.5), (-0.5, 0.5), (0.5, 0.5), (0.5, -0.5)):
        x = x_fraction * width
        y = y_fraction * height * (1 + convergence * x / image.width)
        source_corners += [x * cosine - y * sine + image.width / 2, x * sine + y * cosine + image.height / 2]
    border_level = int(np.median(np.asarray(image)[[0, -1]]))
    return image.transform(
        (width, height), Image.Transform.QUAD, source_corners, Image.Resampling.BICUBIC, fillcolor=border_level
    )
