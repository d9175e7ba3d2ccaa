// Package thumbnail makes small, upright JPEG previews of JPEG, PNG, GIF and WebP images.
package thumbnail

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	_ "image/gif" // Registers the GIF decoder.
	"image/jpeg"
	_ "image/png" // Registers the PNG decoder.
	"io"
	"runtime"

	"github.com/bep/imagemeta"
	"github.com/kovidgoyal/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
	"golang.org/x/sync/semaphore"
)

const (
	maxSidePixels     = 320
	sampledSidePixels = 3 * maxSidePixels
	maxThumbnailBytes = 30_000
	initialQuality    = 75
	qualityStep       = 15

	maxSourceSidePixels = 16_384
	maxSourcePixelCount = 24_000_000
	// decodeBudgetBytes bounds the pixel buffers of all images that are decoded at one time.
	decodeBudgetBytes    = 96_000_000
	maxConcurrentDecodes = 4
	// largeImageBytes is above the size of any photo from the app's camera.
	largeImageBytes = 16_000_000
)

// supportedFormats is keyed by the format name that image.DecodeConfig returns.
var supportedFormats = map[string]imagemeta.ImageFormat{
	"jpeg": imagemeta.JPEG,
	"png":  imagemeta.PNG,
	"gif":  imagemeta.GIF,
	"webp": imagemeta.WebP,
}

// Generator makes thumbnails within a memory budget. A process needs one.
type Generator struct {
	decodeBudget *semaphore.Weighted
}

// NewGenerator returns a generator that is safe for concurrent use.
func NewGenerator() *Generator {
	return &Generator{decodeBudget: semaphore.NewWeighted(decodeBudgetBytes)}
}

// Generate returns the thumbnail of source, waiting for its share of the memory budget. It returns
// no bytes and no error if source is not a decodable image, exceeds the pixel or memory limits, or
// is still waiting when ctx ends.
func (g *Generator) Generate(ctx context.Context, source *io.SectionReader) ([]byte, error) {
	newReader := func() io.ReadSeeker { return io.NewSectionReader(source, 0, source.Size()) }

	config, format, isSupported := readHeader(newReader())
	if !isSupported || exceedsLimits(config) {
		return nil, nil
	}
	decodedBytes := estimateDecodedBytes(source, config, format)
	if decodedBytes > decodeBudgetBytes {
		return nil, nil
	}
	reservedBytes := max(decodedBytes, decodeBudgetBytes/maxConcurrentDecodes)
	if hasBudget := g.decodeBudget.Acquire(ctx, reservedBytes) == nil; !hasBudget {
		return nil, nil
	}
	defer g.decodeBudget.Release(reservedBytes)

	reduced, isDecoded := decodeReduced(newReader())
	if decodedBytes > largeImageBytes {
		// Otherwise the next decode starts while this buffer is still resident, doubling the peak.
		runtime.GC()
	}
	if !isDecoded {
		return nil, nil
	}
	upright := applyOrientation(reduced, readOrientation(newReader(), format))
	return encodeJPEG(flattenOnWhite(upright))
}

func readHeader(source io.Reader) (image.Config, imagemeta.ImageFormat, bool) {
	config, formatName, err := image.DecodeConfig(source)
	format, isSupported := supportedFormats[formatName]
	return config, format, isSupported && err == nil
}

func exceedsLimits(config image.Config) bool {
	return min(config.Width, config.Height) < 1 ||
		max(config.Width, config.Height) > maxSourceSidePixels ||
		config.Width*config.Height > maxSourcePixelCount
}

// decodeReduced avoids imaging.Decode, which holds every frame of an animation in memory and
// rotates at full size.
func decodeReduced(source io.Reader) (image.Image, bool) {
	decoded, _, err := image.Decode(source)
	if err != nil || decoded.Bounds().Empty() {
		return nil, false
	}
	// Sampling before averaging avoids reading every pixel of a large photo.
	sampled := imaging.Fit(decoded, sampledSidePixels, sampledSidePixels, imaging.NearestNeighbor)
	return imaging.Fit(sampled, maxSidePixels, maxSidePixels, imaging.Box), true
}

func flattenOnWhite(source image.Image) image.Image {
	background := imaging.New(source.Bounds().Dx(), source.Bounds().Dy(), color.White)
	return imaging.Overlay(background, source, image.Point{}, 1)
}

// encodeJPEG lowers the quality until the result fits maxThumbnailBytes.
func encodeJPEG(source image.Image) ([]byte, error) {
	var encoded bytes.Buffer
	for quality := initialQuality; quality > 0; quality -= qualityStep {
		encoded.Reset()
		if err := jpeg.Encode(&encoded, source, &jpeg.Options{Quality: quality}); err != nil {
			return nil, fmt.Errorf("encode thumbnail: %w", err)
		}
		if encoded.Len() <= maxThumbnailBytes {
			return encoded.Bytes(), nil
		}
	}
	return nil, nil
}
