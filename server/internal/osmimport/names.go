package osmimport

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"nearfoot/server/internal/osmfile"
)

// nameKeyPattern accepts language suffixes (name:sv, name:zh-Hant) but not name:etymology or name:left.
var nameKeyPattern = regexp.MustCompile(`^((alt|short|official|loc|int)_)?name(:[a-z]{2,3}([-_][\w-]+)?)?$`)

func getLocalName(tags osmfile.Tags) string {
	return cmp.Or(tags.Get("name"), tags.Get("brand"))
}

// listNames returns each distinct name in tags. The first is the label: name:en, else name.
func listNames(tags osmfile.Tags) []string {
	var names []string
	addName := func(name string) {
		if name != "" && !slices.Contains(names, name) {
			names = append(names, name)
		}
	}
	addName(tags.Get("name:en"))
	addName(getLocalName(tags))
	for _, tag := range tags {
		if strings.Contains(tag.Key, "name") && nameKeyPattern.MatchString(tag.Key) {
			for name := range strings.SplitSeq(tag.Value, ";") {
				addName(strings.TrimSpace(name))
			}
		}
	}
	return names
}
