package dataset

// Category is the type of place that a search selects.
type Category string

// The categories. A place has exactly one.
const (
	CategoryRestaurant Category = "restaurant"
	CategoryCafe       Category = "cafe"
	CategoryFastFood   Category = "fast_food"
	CategoryBar        Category = "bar"
	CategoryPharmacy   Category = "pharmacy"
	CategoryGrocery    Category = "grocery"
	CategoryBakery     Category = "bakery"
	CategoryShop       Category = "shop"
	CategoryHotel      Category = "hotel"
	CategoryMuseum     Category = "museum"
	CategoryATM        Category = "atm"
	CategoryToilets    Category = "toilets"
)

// Categories lists every Category.
var Categories = []Category{
	CategoryRestaurant, CategoryCafe, CategoryFastFood, CategoryBar, CategoryPharmacy, CategoryGrocery,
	CategoryBakery, CategoryShop, CategoryHotel, CategoryMuseum, CategoryATM, CategoryToilets,
}
