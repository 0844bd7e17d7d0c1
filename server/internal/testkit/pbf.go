package testkit

import (
	"bytes"
	"encoding/binary"
	"math"
	"slices"

	"google.golang.org/protobuf/encoding/protowire"
)

// EncodePBF returns the extract as an uncompressed PBF file. The field numbers are those of
// fileformat.proto and osmformat.proto.
func (e *Extract) EncodePBF() []byte {
	texts := stringTable{""}
	groups := encodeMessage(2, encodeMessage(2, texts.encodeDenseNodes(e.nodes)))
	for index, way := range e.ways {
		fields := append(texts.encodeIDAndTags(index, way), encodeMessage(8, encodeDeltas(way.memberIDs))...)
		groups = append(groups, encodeMessage(2, encodeMessage(3, fields))...)
	}
	for index, relation := range e.relations {
		const emptyRole, wayType = 0, 1
		groups = append(groups, encodeMessage(2, encodeMessage(4,
			texts.encodeIDAndTags(index, relation),
			encodeMessage(8, bytes.Repeat([]byte{emptyRole}, len(relation.memberIDs))),
			encodeMessage(9, encodeDeltas(relation.memberIDs)),
			encodeMessage(10, bytes.Repeat([]byte{wayType}, len(relation.memberIDs))),
		))...)
	}

	var table []byte
	for _, text := range texts {
		table = append(table, encodeMessage(1, []byte(text))...)
	}
	return slices.Concat(
		EncodePBFHeader("DenseNodes", "Sort.Type_then_ID"),
		encodeFileBlock("OSMData", append(encodeMessage(1, table), groups...)),
	)
}

// EncodePBFHeader returns the first block of a PBF file.
func EncodePBFHeader(requiredFeature, optionalFeature string) []byte {
	features := append(encodeMessage(4, []byte(requiredFeature)), encodeMessage(5, []byte(optionalFeature))...)
	return encodeFileBlock("OSMHeader", features)
}

type stringTable []string

// appendIndex adds text to the table and its index to a packed field.
func (t *stringTable) appendIndex(packed []byte, text string) []byte {
	*t = append(*t, text)
	return binary.AppendUvarint(packed, uint64(len(*t)-1))
}

func (t *stringTable) encodeDenseNodes(nodes []element) []byte {
	var ids, lats, lons []int64
	var tags []byte
	for index, node := range nodes {
		ids = append(ids, int64(index+1))
		lats = append(lats, int64(math.Round(node.point.Lat()*1e7)))
		lons = append(lons, int64(math.Round(node.point.Lon()*1e7)))
		keys, values := node.listTags()
		for tagIndex, key := range keys {
			tags = t.appendIndex(t.appendIndex(tags, key), values[tagIndex])
		}
		tags = append(tags, 0)
	}
	return slices.Concat(encodeMessage(1, encodeDeltas(ids)), encodeMessage(8, encodeDeltas(lats)),
		encodeMessage(9, encodeDeltas(lons)), encodeMessage(10, tags))
}

func (t *stringTable) encodeIDAndTags(index int, source element) []byte {
	var packedKeys, packedValues []byte
	keys, values := source.listTags()
	for tagIndex, key := range keys {
		packedKeys, packedValues = t.appendIndex(packedKeys, key), t.appendIndex(packedValues, values[tagIndex])
	}
	return slices.Concat(encodeInteger(1, index+1), encodeMessage(2, packedKeys), encodeMessage(3, packedValues))
}

func encodeFileBlock(blockType string, content []byte) []byte {
	blob := encodeMessage(1, content)
	header := append(encodeMessage(1, []byte(blockType)), encodeInteger(3, len(blob))...)
	return slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(len(header))), header, blob)
}

func encodeMessage(field protowire.Number, parts ...[]byte) []byte {
	return protowire.AppendBytes(protowire.AppendTag(nil, field, protowire.BytesType), slices.Concat(parts...))
}

func encodeInteger(field protowire.Number, value int) []byte {
	return protowire.AppendVarint(protowire.AppendTag(nil, field, protowire.VarintType), uint64(value))
}

func encodeDeltas(values []int64) []byte {
	var packed []byte
	var previous int64
	for _, value := range values {
		packed, previous = binary.AppendVarint(packed, value-previous), value
	}
	return packed
}
