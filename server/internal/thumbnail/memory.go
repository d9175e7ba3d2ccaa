package thumbnail

import (
	"encoding/binary"
	"image"
	"image/color"
	"io"

	"github.com/bep/imagemeta"
)

const (
	baselineFrameMarker    = 0xffc0
	progressiveFrameMarker = 0xffc2
	maxSegmentCount        = 256
	// A progressive decoder keeps a 4-byte coefficient beside each 1-byte sample.
	progressiveBytesPerSample = 5
)

// estimateDecodedBytes returns the memory that decoding source allocates.
func estimateDecodedBytes(source io.ReaderAt, config image.Config, format imagemeta.ImageFormat) int64 {
	pixelCount := int64(config.Width) * int64(config.Height)
	if format == imagemeta.JPEG {
		return estimateJPEGBytes(readFrameHeader(source), config.ColorModel, pixelCount)
	}
	if config.ColorModel == color.RGBA64Model || config.ColorModel == color.NRGBA64Model {
		return pixelCount * 8
	}
	return pixelCount * 4
}

func estimateJPEGBytes(frame frameHeader, model color.Model, pixelCount int64) int64 {
	var sampleCount, conversionBytes int64
	switch model {
	case color.GrayModel:
		sampleCount = pixelCount
	case color.YCbCrModel:
		sampleCount = pixelCount + 2*pixelCount/frame.pixelsPerChromaSample
	default:
		// RGB and CMYK samples are converted into a second buffer.
		sampleCount, conversionBytes = pixelCount*4, pixelCount*4
	}
	return sampleCount*frame.bytesPerSample + conversionBytes
}

// frameHeader holds the JPEG properties that image.DecodeConfig omits. Together they change the
// decoder's memory use by a factor of 10.
type frameHeader struct {
	bytesPerSample        int64
	pixelsPerChromaSample int64
}

// readFrameHeader returns the worst case if it finds no start-of-frame segment.
func readFrameHeader(source io.ReaderAt) frameHeader {
	frame := frameHeader{bytesPerSample: progressiveBytesPerSample, pixelsPerChromaSample: 1}
	var segment struct {
		Marker, Length uint16
		_              [6]byte // Precision, height, width and component count.
		Components     [2]struct{ ID, SamplingFactors, QuantizationTable uint8 }
	}
	offset := int64(2)
	for range maxSegmentCount {
		if binary.Read(io.NewSectionReader(source, offset, int64(binary.Size(segment))), binary.BigEndian, &segment) != nil {
			break
		}
		if segment.Marker < baselineFrameMarker || segment.Marker > progressiveFrameMarker {
			offset += 2 + int64(segment.Length)
			continue
		}
		if segment.Marker != progressiveFrameMarker {
			frame.bytesPerSample = 1
		}
		luma, chroma := segment.Components[0], segment.Components[1]
		frame.pixelsPerChromaSample = max(1, countBlocks(luma.SamplingFactors)/countBlocks(chroma.SamplingFactors))
		break
	}
	return frame
}

// countBlocks multiplies the horizontal and vertical sampling factors, which take 4 bits each.
func countBlocks(samplingFactors uint8) int64 {
	return max(1, int64(samplingFactors>>4)*int64(samplingFactors&0x0f))
}
