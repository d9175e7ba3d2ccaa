package thumbnail

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/gif"
	"image/jpeg"
	"image/png"
	"io"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newSource(content []byte) *io.SectionReader {
	return io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content)))
}

func generateThumbnail(t *testing.T, content []byte) []byte {
	t.Helper()
	thumbnail, err := NewGenerator().Generate(t.Context(), newSource(content))
	require.NoError(t, err)
	return thumbnail
}

func generateDecodedThumbnail(t *testing.T, content []byte) image.Image {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(generateThumbnail(t, content)))
	require.NoError(t, err)
	return decoded
}

func encodeTestPNG(t *testing.T, source image.Image) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, source))
	return encoded.Bytes()
}

// encodeTestJPEG returns a black image whose top-left quadrant is white.
func encodeTestJPEG(t *testing.T, width, height int) []byte {
	t.Helper()
	source := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(source, image.Rect(0, 0, width/2, height/2), image.White, image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, source, nil))
	return encoded.Bytes()
}

func insertExifSegment(content []byte, byteOrder string, orientation byte) []byte {
	segment := slices.Concat(
		[]byte("\xff\xe1\x00\x22Exif\x00\x00"+byteOrder+"\x00\x2a\x00\x00\x00\x08"),
		[]byte{0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0},
	)
	return slices.Insert(content, 2, segment...)
}

func isWhite(pixel color.Color) bool {
	red, green, blue, _ := pixel.RGBA()
	return min(red, green, blue) > 0xf000
}

func TestGenerateKeepsTheAspectRatio(t *testing.T) {
	thumbnail := generateDecodedThumbnail(t, encodeTestJPEG(t, 1500, 2000))

	assert.Equal(t, image.Pt(240, 320), thumbnail.Bounds().Size())
}

func TestGenerateDoesNotEnlargeASmallImage(t *testing.T) {
	thumbnail := generateDecodedThumbnail(t, encodeTestJPEG(t, 80, 60))

	assert.Equal(t, image.Pt(80, 60), thumbnail.Bounds().Size())
}

func TestGenerateKeepsOnePixelOfANarrowImage(t *testing.T) {
	thumbnail := generateDecodedThumbnail(t, encodeTestJPEG(t, 4000, 2))

	assert.Equal(t, image.Pt(320, 1), thumbnail.Bounds().Size())
}

func TestGenerateAppliesTheExifOrientation(t *testing.T) {
	expectedWhitePixels := map[byte]image.Point{
		1: {8, 8}, 2: {56, 8}, 3: {56, 24}, 4: {8, 24},
		5: {8, 8}, 6: {24, 8}, 7: {24, 56}, 8: {8, 56},
	}
	for orientation, expected := range expectedWhitePixels {
		t.Run(fmt.Sprintf("orientation %d", orientation), func(t *testing.T) {
			content := insertExifSegment(encodeTestJPEG(t, 64, 32), "MM", orientation)

			thumbnail := generateDecodedThumbnail(t, content)

			isPortrait := thumbnail.Bounds().Dy() > thumbnail.Bounds().Dx()
			assert.Equal(t, orientation >= 5, isPortrait)
			assert.True(t, isWhite(thumbnail.At(expected.X, expected.Y)))
		})
	}
}

func TestGenerateIgnoresCorruptExif(t *testing.T) {
	content := insertExifSegment(encodeTestJPEG(t, 64, 32), "??", 6)

	assert.Equal(t, image.Pt(64, 32), generateDecodedThumbnail(t, content).Bounds().Size())
}

func TestGenerateDrawsTransparentPixelsWhite(t *testing.T) {
	content := encodeTestPNG(t, image.NewNRGBA(image.Rect(0, 0, 400, 400)))

	assert.True(t, isWhite(generateDecodedThumbnail(t, content).At(10, 10)))
}

func TestGenerateUsesTheFirstFrameOfAnAnimation(t *testing.T) {
	bounds := image.Rect(0, 0, 16, 16)
	frames := []*image.Paletted{
		image.NewPaletted(bounds, color.Palette{color.Black}),
		image.NewPaletted(bounds, color.Palette{color.White}),
	}
	var content bytes.Buffer
	require.NoError(t, gif.EncodeAll(&content, &gif.GIF{Image: frames, Delay: []int{1, 1}}))

	assert.False(t, isWhite(generateDecodedThumbnail(t, content.Bytes()).At(8, 8)))
}

func TestGenerateKeepsNoiseWithinTheSizeLimit(t *testing.T) {
	noise := image.NewRGBA(image.Rect(0, 0, maxSidePixels, maxSidePixels))
	randomSource := rand.NewPCG(1, 2)
	for index := range noise.Pix {
		if isAlpha := index%4 == 3; isAlpha || randomSource.Uint64()%2 == 0 {
			noise.Pix[index] = 0xff
		}
	}

	thumbnail := generateThumbnail(t, encodeTestPNG(t, noise))

	assert.NotEmpty(t, thumbnail)
	assert.LessOrEqual(t, len(thumbnail), 30_000)
}

func TestGenerateReturnsNoThumbnail(t *testing.T) {
	photo := encodeTestJPEG(t, 640, 480)
	contents := map[string][]byte{
		"empty file":      {},
		"text":            []byte("P1 1 1 0"),
		"HEIC":            []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"),
		"truncated JPEG":  photo[:len(photo)/2],
		"too many pixels": encodeTestPNG(t, image.NewGray(image.Rect(0, 0, 5001, 5000))),
		"too much memory": encodeTestPNG(t, image.NewNRGBA64(image.Rect(0, 0, 4000, 3001))),
		"side too long":   encodeTestPNG(t, image.NewGray(image.Rect(0, 0, 1, maxSourceSidePixels+1))),
	}
	for name, content := range contents {
		t.Run(name, func(t *testing.T) {
			assert.Empty(t, generateThumbnail(t, content))
		})
	}
}

func TestGenerateSkipsTheThumbnailWhenItsWaitIsCanceled(t *testing.T) {
	generator := NewGenerator()
	require.NoError(t, generator.decodeBudget.Acquire(t.Context(), decodeBudgetBytes))
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	thumbnail, err := generator.Generate(ctx, newSource(encodeTestJPEG(t, 64, 32)))

	require.NoError(t, err)
	assert.Empty(t, thumbnail)
}
