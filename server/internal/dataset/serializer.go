package dataset

import (
	"context"
	"reflect"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"
	"gorm.io/gorm/schema"
)

func init() {
	schema.RegisterSerializer("wkb", wkbSerializer{})
}

// wkbSerializer stores an orb.Geometry field as Well-Known Binary, and a nil one as NULL.
type wkbSerializer struct{}

func (wkbSerializer) Scan(ctx context.Context, field *schema.Field, row reflect.Value, column any) error {
	return wkb.Scanner(field.ReflectValueOf(ctx, row).Addr().Interface()).Scan(column)
}

func (wkbSerializer) Value(_ context.Context, _ *schema.Field, _ reflect.Value, geometry any) (any, error) {
	return wkb.Value(geometry.(orb.Geometry)).Value()
}
