package geocode

import "strings"

// synonyms maps a typed word to an indexed word that it also means. An abbreviation that is a prefix,
// such as "ave", needs no entry.
var synonyms = map[string]string{
	"rd": "road", "ln": "lane", "ct": "court", "blvd": "boulevard", "hwy": "highway", "pkwy": "parkway",
	"nw": "northwest", "ne": "northeast", "sw": "southwest", "se": "southeast",
	"mt": "mount", "ft": "fort", "stn": "station",
	"tube": "metro", "underground": "metro", "subway": "metro", "mrt": "metro", "метро": "metro",
	"hbf": "hauptbahnhof", "bhf": "bahnhof",
	"bd": "boulevard", "ste": "sainte", "gare": "station",
	"pg": "passeig", "pza": "plaza", "ctra": "carretera", "calle": "carrer", "y": "i",
	"jl": "jalan", "jln": "jalan",
}

// spellingReplacer expands the other contractions, removes the words that announce a house number, and
// folds German ae, oe and ue. Each word has its own space on both sides, so that adjacent words both match.
var spellingReplacer = strings.NewReplacer(
	" st ", " saint ", " avda ", " av ", " пр  т ", " проспект ", " б  р ", " бульвар ",
	" no ", " ", " nr ", " ", " blk ", " ", " д ", " ", " дом ", " ",
	"ae", "a", "oe", "o", "ue", "u",
)

func respellWords(typed []string) []string {
	return strings.Fields(spellingReplacer.Replace(" " + strings.Join(typed, "  ") + " "))
}
