openapi: 3.0.3
info:
  title: Nearfoot API
  version: 1.0.0
  description: Walking-time place search, geocoding and the search quota of one region.
paths:
  /search:
    post:
      operationId: searchPlaces
      summary: Find up to 10 places within a walking time and deduct one search.
      description: The search is deducted only on success, including an empty result.
      parameters:
        - $ref: '#/components/parameters/InstallId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SearchRequest' }
      responses:
        '200':
          description: The places, ordered by walkMin, rating descending, distanceM and placeId.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SearchResponse' }
        '402':
          description: '`quota_exhausted`: the balance is 0. The body includes `quota`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '409':
          description: '`duplicate_request`: a search with this id was already deducted.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '422':
          description: '`outside_region`: the start point is outside the bounds of the region.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        default: { $ref: '#/components/responses/Failure' }
  /search/{id}:
    delete:
      operationId: refundSearch
      summary: Refund a search whose response was lost.
      description: An id that was not deducted, or a sixth refund in 30 days, changes nothing.
      parameters:
        - $ref: '#/components/parameters/InstallId'
        - name: id
          in: path
          required: true
          description: The id of the SearchRequest.
          schema: { type: string, format: uuid }
      responses:
        '200': { $ref: '#/components/responses/CurrentQuota' }
        default: { $ref: '#/components/responses/Failure' }
  /quota:
    get:
      operationId: getQuota
      summary: Read the balance. An unknown install has 5 free searches.
      parameters:
        - $ref: '#/components/parameters/InstallId'
      responses:
        '200': { $ref: '#/components/responses/CurrentQuota' }
        default: { $ref: '#/components/responses/Failure' }
  /purchases:
    post:
      operationId: creditPurchase
      summary: Credit a store transaction once, or restore it on another install.
      parameters:
        - $ref: '#/components/parameters/InstallId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PurchaseRequest' }
      responses:
        '200': { $ref: '#/components/responses/CurrentQuota' }
        '422':
          description: '`purchase_rejected`: the transaction is unknown or of another kind.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '503':
          description: '`billing_unavailable`: the transaction could not be verified.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        default: { $ref: '#/components/responses/Failure' }
  /geo/suggest:
    get:
      operationId: suggestLocations
      summary: Suggest up to 8 start points for typed text.
      parameters:
        - name: q
          in: query
          required: true
          description: A name, an address or a pair of coordinates.
          schema: { type: string, minLength: 1, maxLength: 200 }
        - name: lat
          in: query
          description: With lon, the point that nearness is measured from.
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lon
          in: query
          schema: { $ref: '#/components/schemas/Longitude' }
      responses:
        '200':
          description: The suggestions, best first.
          content:
            application/json:
              schema:
                type: array
                maxItems: 8
                items: { $ref: '#/components/schemas/Suggestion' }
        default: { $ref: '#/components/responses/Failure' }
  /geo/reverse:
    get:
      operationId: reverseGeocode
      summary: Name a point.
      parameters:
        - name: lat
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lon
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Longitude' }
      responses:
        '200':
          description: The label of the point.
          content:
            application/json:
              schema:
                type: object
                required: [label]
                properties:
                  label: { type: string }
        '404':
          description: '`not_found`: nothing named is within 200 m.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        default: { $ref: '#/components/responses/Failure' }
  /region:
    get:
      operationId: getRegion
      summary: Describe the region and how complete its data is.
      responses:
        '200':
          description: The region.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Region' }
        default: { $ref: '#/components/responses/Failure' }
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the dataset is loaded.
      responses:
        '200':
          description: The server is ready.
components:
  parameters:
    InstallId:
      name: X-Install-Id
      in: header
      required: true
      description: The random UUID that identifies an installation of the app.
      schema: { type: string, format: uuid }
  responses:
    CurrentQuota:
      description: The balance after the request.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Quota' }
    Failure:
      description: >-
        400 `invalid_request` names the field and the value. Also 404 `not_found`,
        405 `method_not_allowed`, 413 and 414 `request_too_large`, 429 `rate_limited` with a
        Retry-After header, 500 `internal_error`, 503 `overloaded` and 504 `timeout`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Category:
      type: string
      enum:
        [
          restaurant,
          cafe,
          fast_food,
          bar,
          pharmacy,
          grocery,
          bakery,
          shop,
          hotel,
          museum,
          atm,
          toilets,
        ]
    SearchRequest:
      type: object
      required:
        [
          id,
          startLat,
          startLon,
          startLabel,
          startSource,
          placeType,
          maxWalkMin,
          openNow,
          minOpenMin,
          minRating,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid, description: New for every attempt. }
        startLat: { $ref: '#/components/schemas/Latitude' }
        startLon: { $ref: '#/components/schemas/Longitude' }
        startLabel: { type: string, maxLength: 600 }
        startSource: { type: string, enum: [gps, typed, map] }
        placeType: { $ref: '#/components/schemas/Category' }
        maxWalkMin: { type: integer, minimum: 5, maximum: 60 }
        openNow: { type: boolean }
        minOpenMin:
          type: integer
          minimum: 15
          maximum: 240
          nullable: true
          description: Minutes that the place must stay open after arrival.
        minRating: { type: number, format: double, minimum: 0, maximum: 5, nullable: true }
        createdAt: { type: string, format: date-time }
    SearchResponse:
      type: object
      required: [results, quota, fetchedAt, timeZone, excludedCounts]
      properties:
        results:
          type: array
          maxItems: 10
          items: { $ref: '#/components/schemas/PlaceResult' }
        quota: { $ref: '#/components/schemas/Quota' }
        fetchedAt:
          type: string
          format: date-time
          description: The server's clock, truncated to the minute. Arrival is fetchedAt + walkMin.
        timeZone: { type: string, description: The IANA time zone of the places. }
        excludedCounts:
          nullable: true
          description: Null when there are 10 results.
          allOf:
            - $ref: '#/components/schemas/ExcludedCounts'
    ExcludedCounts:
      type: object
      description: Reachable places that a filter removed, each counted once.
      required: [closed, belowMinOpen, hoursUnknown, belowMinRating, unrated]
      properties:
        closed: { type: integer }
        belowMinOpen: { type: integer }
        hoursUnknown: { type: integer }
        belowMinRating: { type: integer }
        unrated: { type: integer }
    PlaceResult:
      type: object
      required:
        [
          placeId,
          name,
          category,
          subcategory,
          lat,
          lon,
          address,
          rating,
          ratingCount,
          distanceM,
          walkMin,
          walkSource,
          routePolyline,
          isOpenNow,
          isOpenOnArrival,
          isAlwaysOpen,
          closesAt,
          opensAt,
          weeklyHours,
        ]
      properties:
        placeId: { type: string, example: node/123 }
        name: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        subcategory: { type: string, description: The OpenStreetMap tag value., example: pub }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        address: { type: string, nullable: true }
        rating: { type: number, format: double, minimum: 0, maximum: 5, nullable: true }
        ratingCount: { type: integer, nullable: true }
        distanceM: { type: integer }
        walkMin: { type: integer }
        walkSource: { type: string, enum: [route, estimate] }
        routePolyline:
          type: string
          nullable: true
          description: The route as an encoded polyline with 5 decimals. Null for an estimate.
        isOpenNow: { type: boolean, nullable: true, description: Null when the hours are unknown. }
        isOpenOnArrival: { type: boolean, nullable: true }
        isAlwaysOpen: { type: boolean }
        closesAt:
          type: string
          format: date-time
          nullable: true
          description: >-
            The end of the current interval or, for a place that opens during the walk, of the
            interval at arrival. Null when isAlwaysOpen is true.
        opensAt:
          type: string
          format: date-time
          nullable: true
          description: The next opening within 7 days. Null while the place is open.
        weeklyHours:
          type: array
          nullable: true
          description: The intervals of the seven days from the search date, holidays applied.
          items: { $ref: '#/components/schemas/OpeningInterval' }
    OpeningInterval:
      type: object
      required: [day, open, close]
      properties:
        day: { type: integer, minimum: 0, maximum: 6, description: 0 is Sunday. }
        open: { type: string, example: '08:00' }
        close:
          type: string
          example: '22:00'
          description: A time at or before `open` is on the next day. A whole day is 00:00 to 00:00.
    Quota:
      type: object
      required:
        [installId, freeLeft, subActive, periodStart, periodEnd, monthlyLeft, packLeft, updatedAt]
      properties:
        installId: { type: string, format: uuid }
        freeLeft: { type: integer }
        subActive: { type: boolean }
        periodStart: { type: string, format: date-time, nullable: true }
        periodEnd:
          type: string
          format: date-time
          nullable: true
          description: The renewal time, or the end of the last period. Null if never subscribed.
        monthlyLeft: { type: integer }
        packLeft: { type: integer }
        updatedAt: { type: string, format: date-time }
    PurchaseRequest:
      type: object
      required: [kind, storeTransactionId]
      properties:
        kind: { type: string, enum: [subscription, pack20] }
        storeTransactionId: { type: string, minLength: 1, maxLength: 1024 }
    Suggestion:
      type: object
      required: [label, lat, lon, secondaryLabel, featureType]
      properties:
        label: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        secondaryLabel:
          type: string
          description: The type, then the other name that matched, or the address or district.
          example: Train station · Kaivokatu 1
        featureType:
          type: string
          enum:
            [
              station,
              metro,
              stop,
              street,
              address,
              district,
              park,
              square,
              landmark,
              place,
              coordinates,
            ]
    Region:
      type: object
      required: [name, bounds, timeZone, categories]
      properties:
        name: { type: string }
        bounds: { $ref: '#/components/schemas/Bounds' }
        timeZone: { type: string }
        categories:
          type: array
          items: { $ref: '#/components/schemas/CategoryCoverage' }
    Bounds:
      type: object
      required: [west, south, east, north]
      properties:
        west: { $ref: '#/components/schemas/Longitude' }
        south: { $ref: '#/components/schemas/Latitude' }
        east: { $ref: '#/components/schemas/Longitude' }
        north: { $ref: '#/components/schemas/Latitude' }
    CategoryCoverage:
      type: object
      required: [id, placeCount, withHoursCount, withRatingCount]
      properties:
        id: { $ref: '#/components/schemas/Category' }
        placeCount: { type: integer }
        withHoursCount: { type: integer }
        withRatingCount: { type: integer }
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            [
              invalid_request,
              quota_exhausted,
              not_found,
              method_not_allowed,
              duplicate_request,
              request_too_large,
              outside_region,
              purchase_rejected,
              rate_limited,
              internal_error,
              billing_unavailable,
              overloaded,
              timeout,
            ]
        message: { type: string }
        quota: { $ref: '#/components/schemas/Quota' }
