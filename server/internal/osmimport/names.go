package osmimport

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"nearfoot/server/internal/osmfile"
	"nearfoot/server/internal/words"
)

// nameKeyPattern accepts language suffixes (name:sv, name:zh-Hant) but not name:etymology or name:left.
var nameKeyPattern = regexp.MustCompile(`^((alt|short|official|loc|int)_)?name(:[a-z]{2,3}([-_][\w-]+)?)?$`)

func getLocalName(tags osmfile.Tags) string {
	return cmp.Or(tags.Get("name"), tags.Get("brand"))
}

// foldName makes names equal that differ only in case, accents, spaces or punctuation.
func foldName(name string) string {
	return strings.Join(words.SplitText(name), "")
}

// listNames returns the distinct names in tags: the label (name:en, else name), the translations, the rest.
func listNames(tags osmfile.Tags) []string {
	translations, alternatives := []string{tags.Get("name:en"), getLocalName(tags)}, []string{}
	for _, tag := range tags {
		switch {
		case !strings.Contains(tag.Key, "name") || tag.Value == translations[1] || !nameKeyPattern.MatchString(tag.Key):
			continue
		case strings.HasPrefix(tag.Key, "name"):
			translations = append(translations, strings.Split(tag.Value, ";")...)
		default:
			alternatives = append(alternatives, strings.Split(tag.Value, ";")...)
		}
	}
	var names []string
	for _, name := range append(translations, alternatives...) {
		if name = strings.TrimSpace(name); name != "" && !slices.Contains(names, name) {
			names = append(names, name)
		}
	}
	return names
}
