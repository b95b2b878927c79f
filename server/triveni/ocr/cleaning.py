"""Turns a photo into dark text on white: removes shadows, tints and table rules, and inverts dark bands."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image

Pixels = NDArray[np.uint8]

# Sizes are in pixels of a page that is about 2,200 wide.
MAX_STROKE_WIDTH = 17
MAX_BAND_HEIGHT = 301
MIN_BAND_SIZE = (25, 81)
BAND_GROWTH_STEP_COUNT = 5
MIN_HORIZONTAL_RULE_LENGTH = 81
MIN_VERTICAL_RULE_LENGTH = 51
MAX_BAND_BRIGHTNESS = 0.62
NOISE_LEVEL = 0.1


def dilate_pixels(pixels: Pixels, height: int, width: int) -> Pixels:
    """Return each pixel's maximum over a window of odd size, in a logarithmic number of passes."""
    result = np.pad(pixels, ((height // 2, height // 2), (width // 2, width // 2)), mode="edge")
    for size in (height, width):
        covered_size = 1
        while covered_size < size:
            step = min(covered_size, size - covered_size)
            result = np.maximum(result[step:], result[:-step])
            covered_size += step
        result = result.T
    return result


def erode_pixels(pixels: Pixels, height: int, width: int) -> Pixels:
    return ~dilate_pixels(~pixels, height, width)


def close_pixels(pixels: Pixels, height: int, width: int) -> Pixels:
    """Remove the dark features that are smaller than the window."""
    return erode_pixels(dilate_pixels(pixels, height, width), height, width)


def open_pixels(pixels: Pixels, height: int, width: int) -> Pixels:
    """Remove the bright features that are smaller than the window."""
    return dilate_pixels(erode_pixels(pixels, height, width), height, width)


def scale_contrast(difference: Pixels, full_range: Pixels) -> Pixels:
    contrast = difference.astype(np.float32) / np.maximum(full_range, 60)
    ink: Pixels = (np.clip((contrast - NOISE_LEVEL) / (1 - NOISE_LEVEL), 0, 1) * 255).astype(np.uint8)
    return ink


def measure_dark_ink(pixels: Pixels) -> Pixels:
    """Return how much darker each pixel is than its background, from 0 to 255."""
    background = close_pixels(pixels, MAX_STROKE_WIDTH, MAX_STROKE_WIDTH)
    return scale_contrast(background - pixels, background)


def find_dark_bands(pixels: Pixels, paper: Pixels) -> NDArray[np.bool_]:
    """Return the mask of filled areas, such as table headers. Unlike dense text, they have long solid runs."""
    is_dark = (pixels < paper * np.float32(MAX_BAND_BRIGHTNESS)).astype(np.uint8)
    filled_areas = open_pixels(close_pixels(is_dark, 13, 13), *MIN_BAND_SIZE)
    bands = open_pixels(is_dark, 5, MIN_HORIZONTAL_RULE_LENGTH)
    # Growing in small steps fills a band's rows of text without crossing the gap to the text beside it.
    for _ in range(BAND_GROWTH_STEP_COUNT):
        bands = dilate_pixels(bands, 21, 21) & filled_areas
    return bands > 0


def measure_ink(pixels: Pixels) -> Pixels:
    paper = close_pixels(pixels, MAX_BAND_HEIGHT, MAX_BAND_HEIGHT)
    fill = open_pixels(pixels, MAX_STROKE_WIDTH, MAX_STROKE_WIDTH)
    return np.where(
        find_dark_bands(pixels, paper), scale_contrast(pixels - fill, paper - fill), measure_dark_ink(pixels)
    )


def remove_rules(ink: Pixels) -> Pixels:
    horizontal_rules = dilate_pixels(open_pixels(ink, 1, MIN_HORIZONTAL_RULE_LENGTH), 5, 5)
    # Perspective leaves vertical rules slightly slanted, so they are widened first.
    vertical_rules = dilate_pixels(open_pixels(dilate_pixels(ink, 1, 3), MIN_VERTICAL_RULE_LENGTH, 1), 3, 3)
    return np.where(ink // 2 < np.maximum(horizontal_rules, vertical_rules), np.uint8(0), ink)


def render_ink(ink: Pixels) -> Image.Image:
    strokes = ink[ink > 40]
    black_level = float(np.percentile(strokes, 90)) if strokes.size else 255
    return Image.fromarray(ink).point(lambda level: 255 - min(255, round(level * 255 / black_level)))


def clean_page(image: Image.Image) -> Image.Image:
    return render_ink(remove_rules(measure_ink(np.asarray(image))))


def clean_card(image: Image.Image) -> Image.Image:
    """A card has no tables, and its large characters would be taken for rules."""
    return render_ink(measure_dark_ink(np.asarray(image)))
