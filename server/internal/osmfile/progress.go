package osmfile

import (
	"errors"
	"fmt"
	"io"
	"os"
	"time"

	"github.com/schollz/progressbar/v3"
)

const progressInterval = 250 * time.Millisecond

type progressFile struct {
	io.ReadSeekCloser
	bar *progressbar.ProgressBar
}

// OpenWithProgress opens an extract for ScanElements and draws the progress of its passes on output.
func OpenWithProgress(path, description string, output io.Writer) (io.ReadSeekCloser, error) {
	info, err := os.Stat(path)
	if err != nil {
		return nil, err
	}
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	bar := progressbar.NewOptions64(max(1, PassCount*info.Size()),
		progressbar.OptionSetWriter(output),
		progressbar.OptionSetDescription(description),
		progressbar.OptionThrottle(progressInterval),
		progressbar.OptionOnCompletion(func() { _, _ = fmt.Fprintln(output) }),
	)
	return progressFile{file, bar}, nil
}

func (f progressFile) Read(buffer []byte) (int, error) {
	byteCount, err := f.ReadSeekCloser.Read(buffer)
	_ = f.bar.Add(byteCount) // A failure to draw does not affect the scan.
	return byteCount, err
}

func (f progressFile) Close() error {
	if f.bar.IsFinished() {
		return f.ReadSeekCloser.Close()
	}
	return errors.Join(f.bar.Exit(), f.ReadSeekCloser.Close())
}
