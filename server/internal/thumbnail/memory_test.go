package thumbnail

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"strings"
	"testing"

	"github.com/bep/imagemeta"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestJPEGEstimateDependsOnTheFrameHeader(t *testing.T) {
	config := image.Config{ColorModel: color.YCbCrModel, Width: 10, Height: 10}
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewRGBA(image.Rect(0, 0, config.Width, config.Height)), nil))
	baseline := encoded.String()
	testCases := []struct {
		name          string
		content       string
		expectedBytes int64
	}{
		{"baseline 4:2:0", baseline, 150},
		{"baseline 4:4:4", strings.Replace(baseline, "\x03\x01\x22", "\x03\x01\x11", 1), 300},
		{"progressive 4:2:0", strings.Replace(baseline, "\xff\xc0", "\xff\xc2", 1), 750},
		{"no frame header", baseline[:20], 1500},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			actualBytes := estimateDecodedBytes(strings.NewReader(testCase.content), config, imagemeta.JPEG)

			assert.Equal(t, testCase.expectedBytes, actualBytes)
		})
	}
}
