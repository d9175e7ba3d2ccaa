package thumbnail

import (
	"image"
	"io"

	"github.com/bep/imagemeta"
	"github.com/kovidgoyal/imaging"
)

// transformByOrientation is keyed by the value of the EXIF Orientation tag. 1 is upright.
var transformByOrientation = map[uint16]func(image.Image) image.Image{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// readOrientation returns 0 if the tag is absent.
func readOrientation(source io.ReadSeeker, format imagemeta.ImageFormat) uint16 {
	var orientation uint16
	// An image with corrupt metadata still gets a thumbnail, so the error is ignored.
	_, _ = imagemeta.Decode(imagemeta.Options{
		R:           source,
		ImageFormat: format,
		Sources:     imagemeta.EXIF,
		HandleTag: func(tag imagemeta.TagInfo) error {
			if tag.Tag != "Orientation" {
				return nil
			}
			orientation, _ = tag.Value.(uint16)
			return imagemeta.ErrStopWalking
		},
	})
	return orientation
}

func applyOrientation(source image.Image, orientation uint16) image.Image {
	if transform, isTransformed := transformByOrientation[orientation]; isTransformed {
		return transform(source)
	}
	return source
}
