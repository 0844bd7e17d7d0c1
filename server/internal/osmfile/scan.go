// Package osmfile reads the elements of an OpenStreetMap PBF extract with their geometry.
package osmfile

import (
	"context"
	"errors"
	"fmt"
	"io"
	"runtime"
	"slices"
	"sync/atomic"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmpbf"

	"nearfoot/server/internal/spatial"
)

// PassCount is the number of times that ScanElements reads its file.
const PassCount = 3

// boundsMarginM keeps the ways that leave Options.Bounds and come back.
const boundsMarginM = 500

// Options select the elements of a scan.
type Options struct {
	// Bounds, if set, drops the nodes beyond a margin around it, so that memory depends on the area.
	Bounds *orb.Bound
	// IsSelected runs on several goroutines.
	IsSelected func(Tags) bool
	// IsSelectedBoundary, if set, selects relations of other types to be read as multipolygons.
	IsSelectedBoundary func(Tags) bool
	// VisitElement receives the selected nodes, then ways, then relations, on one goroutine.
	VisitElement func(Element)
}

type scan struct {
	Options
	nodes                   nodeTable
	multipolygons           []*osm.Relation
	isMemberWay             map[osm.WayID]bool
	memberLines             map[osm.WayID]orb.MultiLineString
	hasUntaggedNode, hasWay atomic.Bool
}

// ScanElements visits the selected elements of file. It returns the header's bounding box, or nil.
func ScanElements(ctx context.Context, file io.ReadSeeker, options Options) (*orb.Bound, error) {
	if err := checkDenseNodes(ctx, file); err != nil {
		return nil, err
	}
	if options.Bounds != nil {
		options.Bounds = new(geo.BoundPad(*options.Bounds, boundsMarginM))
	}
	s := &scan{Options: options, isMemberWay: map[osm.WayID]bool{}, memberLines: map[osm.WayID]orb.MultiLineString{}}

	var header *osmpbf.Header
	for _, elementType := range [PassCount]osm.Type{osm.TypeRelation, osm.TypeNode, osm.TypeWay} {
		var err error
		if header, err = s.runPass(ctx, file, elementType); err != nil {
			return nil, err
		}
		if elementType == osm.TypeNode {
			s.nodes.sortByID()
		}
	}
	if err := s.checkCompleteness(header); err != nil {
		return nil, err
	}
	for _, relation := range s.multipolygons {
		s.visitMultipolygon(relation)
	}

	if header == nil || header.Bounds == nil {
		return nil, nil
	}
	box := header.Bounds
	return &orb.Bound{Min: orb.Point{box.MinLon, box.MinLat}, Max: orb.Point{box.MaxLon, box.MaxLat}}, nil
}

func (s *scan) checkCompleteness(header *osmpbf.Header) error {
	// The format has no end marker, so a file that ends between two blocks decodes without an error.
	if s.hasUntaggedNode.Load() && !s.hasWay.Load() {
		return errors.New("PBF file is truncated: it has the nodes of ways, but no way")
	}
	if !s.hasUntaggedNode.Load() && header != nil && slices.Contains(header.OptionalFeatures, "LocationsOnWays") {
		return errors.New("PBF file has LocationsOnWays instead of nodes; use the extract from which it was made")
	}
	return nil
}

func (s *scan) runPass(ctx context.Context, file io.ReadSeeker, elementType osm.Type) (*osmpbf.Header, error) {
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return nil, fmt.Errorf("rewind extract: %w", err)
	}
	scanner := osmpbf.New(ctx, file, runtime.GOMAXPROCS(0))
	defer scanner.Close() //nolint:errcheck // Close only stops the decoder's goroutines.
	scanner.SkipNodes = elementType != osm.TypeNode
	scanner.SkipWays = elementType != osm.TypeWay
	scanner.SkipRelations = elementType != osm.TypeRelation
	scanner.FilterNode = s.filterNode
	scanner.FilterWay = s.filterWay

	header, err := scanner.Header()
	if err != nil {
		return nil, fmt.Errorf("not an OpenStreetMap PBF file: %w", err)
	}
	for scanner.Scan() {
		switch object := scanner.Object().(type) {
		case *osm.Relation:
			s.readRelation(object)
		case *osm.Node:
			s.readNode(object)
		case *osm.Way:
			s.readWay(object)
		}
	}
	if err := scanner.Err(); err != nil && !errors.Is(err, ctx.Err()) {
		return nil, fmt.Errorf("PBF file is truncated or corrupt: %w", err)
	}
	return header, ctx.Err()
}

func (s *scan) readRelation(relation *osm.Relation) {
	tags := Tags(relation.Tags)
	isSelected := (tags.HasValue("type", "multipolygon") && s.IsSelected(tags)) ||
		(s.IsSelectedBoundary != nil && s.IsSelectedBoundary(tags))
	if !isSelected {
		return
	}
	s.multipolygons = append(s.multipolygons, relation)
	for _, wayID := range listMemberWays(relation) {
		s.isMemberWay[wayID] = true
	}
}

// filterNode runs on the decoder's goroutines. It leaves tags only on the selected nodes.
func (s *scan) filterNode(node *osm.Node) bool {
	if len(node.Tags) == 0 && !s.hasUntaggedNode.Load() {
		s.hasUntaggedNode.Store(true)
	}
	if len(node.Tags) > 0 && !s.IsSelected(Tags(node.Tags)) {
		node.Tags = nil
	}
	return s.Bounds == nil || s.Bounds.Contains(node.Point())
}

func (s *scan) filterWay(way *osm.Way) bool {
	s.hasWay.Store(true)
	return s.isMemberWay[way.ID] || s.IsSelected(Tags(way.Tags))
}

func (s *scan) readNode(node *osm.Node) {
	location := newNodeLocation(node)
	if len(s.nodes) == cap(s.nodes) {
		s.nodes = slices.Grow(s.nodes, len(s.nodes)) // append grows by a quarter, and would copy the table often.
	}
	s.nodes = append(s.nodes, location)
	if tags := Tags(node.Tags); len(tags) > 0 {
		lines := orb.MultiLineString{{location.Point()}}
		s.VisitElement(Element{Type: osm.TypeNode, Ref: int64(node.ID), Tags: tags, Lines: lines})
	}
}

func (s *scan) readWay(way *osm.Way) {
	element := s.nodes.resolveWay(way)
	if s.isMemberWay[way.ID] {
		s.memberLines[way.ID] = element.Lines
	}
	if len(element.Lines) > 0 && (!s.isMemberWay[way.ID] || s.IsSelected(element.Tags)) {
		s.VisitElement(element)
	}
}

func (s *scan) visitMultipolygon(relation *osm.Relation) {
	var lines orb.MultiLineString
	hasMissingWay := false
	for _, wayID := range listMemberWays(relation) {
		lines = append(lines, s.memberLines[wayID]...)
		hasMissingWay = hasMissingWay || len(s.memberLines[wayID]) == 0
	}
	if len(lines) == 0 {
		return
	}
	s.VisitElement(Element{
		Type:          osm.TypeRelation,
		Ref:           int64(relation.ID),
		Tags:          Tags(relation.Tags),
		Lines:         spatial.JoinLines(lines),
		IsClosed:      true,
		HasMissingWay: hasMissingWay,
	})
}

func listMemberWays(relation *osm.Relation) []osm.WayID {
	var wayIDs []osm.WayID
	for _, member := range relation.Members {
		if member.Type == osm.TypeWay {
			wayIDs = append(wayIDs, osm.WayID(member.Ref))
		}
	}
	return wayIDs
}
