// Package maplayers converts an OpenStreetMap extract to the GeoJSON from which map tiles are rendered.
//
// Each feature has a layer (area, line, street or label) and a class, which scripts/region/mapStyle.mjs reads.
package maplayers

import (
	"cmp"
	"context"
	"io"
	"maps"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/planar"

	"nearfoot/server/internal/osmfile"
	"nearfoot/server/internal/spatial"
)

const greenCellDegrees = 0.005

var labelledStreetClasses = []string{"major", "medium", "minor", "pedestrian"}

type street struct {
	name, class string
}

type builder struct {
	bounds      orb.Bound
	collection  *geojson.FeatureCollection
	coastlines  orb.MultiLineString
	paths       orb.MultiLineString
	streetLines map[street]orb.MultiLineString
	greenAreas  orb.MultiPolygon
}

// BuildLayers returns the features of file that touch bounds.
func BuildLayers(ctx context.Context, file io.ReadSeeker, bounds orb.Bound) (*geojson.FeatureCollection, error) {
	b := &builder{
		bounds:      bounds,
		collection:  geojson.NewFeatureCollection(),
		streetLines: map[street]orb.MultiLineString{},
	}
	options := osmfile.Options{Bounds: &bounds, IsSelected: isDrawn, VisitElement: b.addElement}
	if _, err := osmfile.ScanElements(ctx, file, options); err != nil {
		return nil, err
	}
	if sea := buildPolygons(closeCoastline(b.coastlines, bounds)); len(sea) > 0 {
		b.addFeature(sea, "area", "water")
	}
	b.addPaths()
	b.addStreetLabels()
	return b.collection, nil
}

func (b *builder) addFeature(geometry orb.Geometry, layer, class string) geojson.Properties {
	feature := geojson.NewFeature(geometry)
	feature.Properties = geojson.Properties{"layer": layer, "class": class}
	b.collection.Append(feature)
	return feature.Properties
}

func (b *builder) addElement(element osmfile.Element) {
	if !element.Lines.Bound().Intersects(b.bounds) {
		return
	}
	var polygons orb.MultiPolygon
	if element.IsClosed {
		polygons = buildPolygons(closeOutline(element.Lines, b.bounds))
	}
	b.addLabel(element, polygons)
	if element.Tags.IsUnderground() || element.Tags.HasValue("tunnel", "yes", "culvert") {
		return
	}
	if class := findClass(areaRules, element.Tags); class != "" && len(polygons) > 0 {
		b.addArea(polygons, class, element.Tags)
	} else if !element.Tags.HasValue("area", "yes") {
		b.addLines(element)
	}
}

func (b *builder) addArea(polygons orb.MultiPolygon, class string, tags osmfile.Tags) {
	if class == "building" && findLandmarkClass(tags) != "" {
		class = "landmark"
	}
	if class == "park" || class == "wood" {
		b.greenAreas = append(b.greenAreas, polygons...)
	}
	b.addFeature(polygons, "area", class)
}

func (b *builder) addLines(element osmfile.Element) {
	class, name := findClass(lineRules, element.Tags), element.Tags.Get("name")
	for _, line := range element.Lines {
		switch {
		case class == "" || len(line) < 2:
			continue
		case class == "coastline":
			b.coastlines = append(b.coastlines, line)
		case class == "path":
			b.paths = append(b.paths, line)
		default:
			b.addFeature(line, "line", class)
		}
		if key := (street{name, class}); name != "" && slices.Contains(labelledStreetClasses, class) {
			b.streetLines[key] = append(b.streetLines[key], line)
		}
	}
}

func (b *builder) addLabel(element osmfile.Element, polygons orb.MultiPolygon) {
	class := cmp.Or(findClass(labelRules, element.Tags), findLandmarkClass(element.Tags))
	if class == "" || !element.Tags.IsSet("name") {
		return
	}
	center := element.Lines.Bound().Center()
	if len(polygons) > 0 {
		center, _ = planar.CentroidArea(polygons)
	}
	if b.bounds.Contains(center) {
		properties := b.addFeature(center, "label", class)
		properties["name"], properties["areaM2"] = element.Tags.Get("name"), int(geo.Area(polygons))
	}
}

// addPaths separates the paths in parks, which the map shows at lower zooms than sidewalks.
func (b *builder) addPaths() {
	grid := spatial.NewGrid(greenCellDegrees)
	for index, polygon := range b.greenAreas {
		grid.Insert(index, polygon.Bound())
	}
	for _, path := range b.paths {
		class, middle := "path", path[len(path)/2]
		for index := range grid.FindNear(middle, 0) {
			if planar.PolygonContains(b.greenAreas[index], middle) {
				class = "park_path"
			}
		}
		b.addFeature(path, "line", class)
	}
}

// addStreetLabels joins the ways of each street, because most single ways are shorter than their name.
func (b *builder) addStreetLabels() {
	streets := slices.SortedFunc(maps.Keys(b.streetLines), func(left, right street) int {
		return cmp.Or(cmp.Compare(left.name, right.name), cmp.Compare(left.class, right.class))
	})
	for _, key := range streets {
		b.addFeature(spatial.JoinLines(b.streetLines[key]), "street", key.class)["name"] = key.name
	}
}
