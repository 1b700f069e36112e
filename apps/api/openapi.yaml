openapi: 3.1.0
info:
  title: Tareline API
  version: 1.0.0
security:
  - bearerToken: []
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
  schemas:
    ErrorResponse:
      type: object
      properties:
        error:
          type: object
          properties:
            code:
              $ref: "#/components/schemas/ErrorCode"
            message:
              type: string
          required:
            - code
            - message
      required:
        - error
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_code
        - invalid_identity
        - invalid_receipt
        - unauthorized
        - not_found
        - rate_limited
        - purchases_unavailable
        - internal_error
    CodeRequest:
      type: object
      properties:
        email:
          type: string
          maxLength: 254
          format: email
      required:
        - email
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: "#/components/schemas/User"
      required:
        - token
        - user
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type:
            - string
            - "null"
      required:
        - id
        - email
    VerifyRequest:
      type: object
      properties:
        email:
          type: string
          maxLength: 254
          format: email
        code:
          type: string
          minLength: 6
          maxLength: 6
      required:
        - email
        - code
    SocialRequest:
      type: object
      properties:
        provider:
          type: string
          maxLength: 40
        idToken:
          type: string
          minLength: 1
        nonce:
          type: string
          minLength: 1
      required:
        - provider
        - idToken
        - nonce
    PullResponse:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: "#/components/schemas/SyncRecord"
        cursor:
          type: integer
        hasMore:
          type: boolean
        serverTime:
          type: string
          format: date-time
      required:
        - records
        - cursor
        - hasMore
        - serverTime
    SyncRecord:
      oneOf:
        - $ref: "#/components/schemas/UserSettings"
        - $ref: "#/components/schemas/HikerProfile"
        - $ref: "#/components/schemas/GearItem"
        - $ref: "#/components/schemas/Trip"
        - $ref: "#/components/schemas/Kit"
        - $ref: "#/components/schemas/Pack"
        - $ref: "#/components/schemas/KitItem"
        - $ref: "#/components/schemas/PackItem"
      discriminator:
        propertyName: type
        mapping:
          userSettings: "#/components/schemas/UserSettings"
          hikerProfile: "#/components/schemas/HikerProfile"
          gearItem: "#/components/schemas/GearItem"
          trip: "#/components/schemas/Trip"
          kit: "#/components/schemas/Kit"
          pack: "#/components/schemas/Pack"
          kitItem: "#/components/schemas/KitItem"
          packItem: "#/components/schemas/PackItem"
    UserSettings:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        type:
          type: string
          enum:
            - userSettings
        unitPref:
          type: string
          enum:
            - metric
            - imperial
      required:
        - id
        - updatedAt
        - deleted
        - type
        - unitPref
      description: Its id is the user's id
    HikerProfile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        type:
          type: string
          enum:
            - hikerProfile
        name:
          type: string
          minLength: 1
          maxLength: 80
        heightCm:
          type: number
          minimum: 100
          maximum: 230
        weightKg:
          type: number
          minimum: 30
          maximum: 250
        age:
          type: integer
          minimum: 10
          maximum: 100
        sex:
          type: string
          enum:
            - female
            - male
        bodyType:
          type: string
          enum:
            - lean
            - average
            - heavy
      required:
        - id
        - updatedAt
        - deleted
        - type
        - name
        - heightCm
        - weightKg
        - age
        - sex
        - bodyType
    GearItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        type:
          type: string
          enum:
            - gearItem
        brand:
          type: string
          maxLength: 80
        product:
          type: string
          maxLength: 80
        weightGrams:
          type: number
          minimum: 0
          maximum: 50000
        priceCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 10000000
        currency:
          type:
            - string
            - "null"
          pattern: ^[A-Z]{3}$
        category:
          type: string
          enum:
            - shelter
            - sleep
            - pack
            - cook
            - water
            - clothing
            - electronics
            - hygiene
            - first_aid
            - food
            - other
        isWishlist:
          type: boolean
        isConsumableDefault:
          type: boolean
        catalogId:
          type:
            - string
            - "null"
          format: uuid
        notes:
          type:
            - string
            - "null"
          maxLength: 2000
      required:
        - id
        - updatedAt
        - deleted
        - type
        - brand
        - product
        - weightGrams
        - priceCents
        - currency
        - category
        - isWishlist
        - isConsumableDefault
        - catalogId
        - notes
    Trip:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        type:
          type: string
          enum:
            - trip
        name:
          type: string
          minLength: 1
          maxLength: 80
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        trailName:
          type:
            - string
            - "null"
          maxLength: 80
        distanceKm:
          type:
            - number
            - "null"
          minimum: 0
          maximum: 10000
        elevationGainM:
          type:
            - number
            - "null"
          minimum: 0
          maximum: 300000
        terrain:
          type:
            - string
            - "null"
          enum:
            - trail
            - rough
            - snow
            - null
        tempMinC:
          type:
            - number
            - "null"
          minimum: -60
          maximum: 60
        tempMaxC:
          type:
            - number
            - "null"
          minimum: -60
          maximum: 60
        pace:
          type: string
          enum:
            - slow
            - moderate
            - fast
        autoFilled:
          type: array
          items:
            type: string
            enum:
              - distanceKm
              - elevationGainM
              - terrain
              - tempMinC
              - tempMaxC
          maxItems: 5
      required:
        - id
        - updatedAt
        - deleted
        - type
        - name
        - startDate
        - endDate
        - trailName
        - distanceKm
        - elevationGainM
        - terrain
        - tempMinC
        - tempMaxC
        - pace
        - autoFilled
    Kit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        type:
          type: string
          enum:
            - kit
        name:
          type: string
          minLength: 1
          maxLength: 80
      required:
        - id
        - updatedAt
        - deleted
        - type
        - name
    Pack:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        type:
          type: string
          enum:
            - pack
        tripId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
        profileId:
          type:
            - string
            - "null"
          format: uuid
        shareSlug:
          type:
            - string
            - "null"
          description: Set by the server; ignored in a push
        checklistMode:
          type: boolean
      required:
        - id
        - updatedAt
        - deleted
        - type
        - tripId
        - name
        - profileId
        - shareSlug
        - checklistMode
    KitItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        type:
          type: string
          enum:
            - kitItem
        kitId:
          type: string
          format: uuid
        gearItemId:
          type: string
          format: uuid
        qty:
          type: integer
          minimum: 1
          maximum: 99
      required:
        - id
        - updatedAt
        - deleted
        - type
        - kitId
        - gearItemId
        - qty
    PackItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        type:
          type: string
          enum:
            - packItem
        packId:
          type: string
          format: uuid
        gearItemId:
          type: string
          format: uuid
        qty:
          type: integer
          minimum: 1
          maximum: 99
        worn:
          type: boolean
        wornQty:
          type:
            - integer
            - "null"
          minimum: 1
          maximum: 99
          description: Null means that all qty units are worn
        consumable:
          type: boolean
        packed:
          type: boolean
        kitId:
          type:
            - string
            - "null"
          format: uuid
      required:
        - id
        - updatedAt
        - deleted
        - type
        - packId
        - gearItemId
        - qty
        - worn
        - wornQty
        - consumable
        - packed
        - kitId
    PushResponse:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: "#/components/schemas/SyncRecord"
        rejectedRecords:
          type: array
          items:
            $ref: "#/components/schemas/RejectedRecord"
        serverTime:
          type: string
          format: date-time
      required:
        - records
        - rejectedRecords
        - serverTime
    RejectedRecord:
      type: object
      properties:
        type:
          type: string
        id:
          type: string
        updatedAt:
          type: string
        reason:
          $ref: "#/components/schemas/RejectionReason"
      required:
        - type
        - id
        - updatedAt
        - reason
    RejectionReason:
      type: string
      enum:
        - invalid
        - missing_parent
        - limit_reached
    PushRequest:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: "#/components/schemas/SyncRecord"
          maxItems: 500
      required:
        - records
    Entitlement:
      type: object
      properties:
        pro:
          type: boolean
          description: Whether the paid tier is active at checkedAt
        expiresAt:
          type:
            - string
            - "null"
          format: date-time
        checkedAt:
          type: string
          format: date-time
      required:
        - pro
        - expiresAt
        - checkedAt
    ReceiptRequest:
      type: object
      properties:
        receipt:
          type: string
          minLength: 1
      required:
        - receipt
    CatalogPage:
      type: object
      properties:
        products:
          type: array
          items:
            $ref: "#/components/schemas/CatalogProduct"
        nextCursor:
          type:
            - string
            - "null"
        totalCount:
          type: integer
          description: The count of matching products on all pages
      required:
        - products
        - nextCursor
        - totalCount
    CatalogProduct:
      type: object
      properties:
        id:
          type: string
          format: uuid
        brand:
          type: string
        product:
          type: string
        category:
          type: string
          enum:
            - shelter
            - sleep
            - pack
            - cook
            - water
            - clothing
            - electronics
            - hygiene
            - first_aid
            - food
            - other
        productType:
          type: string
          pattern: ^[a-z0-9_]{1,40}$
          description: A subdivision of a category, such as tent_2p or sleeping_pad
        weightGrams:
          type: number
        priceCents:
          type:
            - integer
            - "null"
        currency:
          type:
            - string
            - "null"
        specs:
          $ref: "#/components/schemas/ProductSpecs"
        verified:
          type: boolean
          description: Whether weightGrams matches published specs
        manufacturerUrl:
          type:
            - string
            - "null"
          format: uri
      required:
        - id
        - brand
        - product
        - category
        - productType
        - weightGrams
        - priceCents
        - currency
        - specs
        - verified
        - manufacturerUrl
    ProductSpecs:
      type: object
      properties:
        capacityPersons:
          type: integer
          exclusiveMinimum: 0
        freestanding:
          type: boolean
        volumeL:
          type: number
          exclusiveMinimum: 0
        rValue:
          type: number
          exclusiveMinimum: 0
        temperatureRatingC:
          type: number
          description: As marketed; not a comfort rating
        fill:
          type: string
          enum:
            - down
            - synthetic
        fillPower:
          type: integer
          exclusiveMinimum: 0
        fit:
          type: string
          enum:
            - men
            - women
        dropMm:
          type: number
          minimum: 0
          description: Heel-to-toe drop
        lumens:
          type: number
          exclusiveMinimum: 0
        capacityMah:
          type: number
          exclusiveMinimum: 0
        outputW:
          type: number
          exclusiveMinimum: 0
        flowRateLpm:
          type: number
          exclusiveMinimum: 0
        fuelG:
          type: number
          exclusiveMinimum: 0
          description: Net fuel in a canister
        caloriesKcal:
          type: number
          minimum: 0
          description: Energy of the whole item
        servings:
          type: number
          exclusiveMinimum: 0
        weightBasis:
          type: string
          enum:
            - minimum
            - packed
            - pair
            - each
            - empty
            - full
            - net
          description: What weightGrams includes
      additionalProperties: false
    ProductDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        brand:
          type: string
        product:
          type: string
        category:
          type: string
          enum:
            - shelter
            - sleep
            - pack
            - cook
            - water
            - clothing
            - electronics
            - hygiene
            - first_aid
            - food
            - other
        productType:
          type: string
          pattern: ^[a-z0-9_]{1,40}$
          description: A subdivision of a category, such as tent_2p or sleeping_pad
        weightGrams:
          type: number
        priceCents:
          type:
            - integer
            - "null"
        currency:
          type:
            - string
            - "null"
        specs:
          $ref: "#/components/schemas/ProductSpecs"
        verified:
          type: boolean
          description: Whether weightGrams matches published specs
        manufacturerUrl:
          type:
            - string
            - "null"
          format: uri
        categoryStat:
          $ref: "#/components/schemas/WeightStat"
        typeStat:
          anyOf:
            - $ref: "#/components/schemas/WeightStat"
            - type: "null"
          description: Null where the product type has fewer than five products
        weightDistribution:
          type: array
          items:
            $ref: "#/components/schemas/WeightBin"
          description: "The category's histogram: contiguous ascending bins, whose widths
            can differ"
      required:
        - id
        - brand
        - product
        - category
        - productType
        - weightGrams
        - priceCents
        - currency
        - specs
        - verified
        - manufacturerUrl
        - categoryStat
        - typeStat
        - weightDistribution
    WeightStat:
      type: object
      properties:
        medianGrams:
          type: number
        count:
          type: integer
      required:
        - medianGrams
        - count
    WeightBin:
      type: object
      properties:
        minGrams:
          type: number
        maxGrams:
          type: number
        count:
          type: integer
      required:
        - minGrams
        - maxGrams
        - count
      description: Includes minGrams. Only the last bin includes maxGrams
    CategoryStatsResponse:
      type: object
      properties:
        categories:
          type: array
          items:
            $ref: "#/components/schemas/CategoryStat"
      required:
        - categories
    CategoryStat:
      type: object
      properties:
        category:
          type: string
          enum:
            - shelter
            - sleep
            - pack
            - cook
            - water
            - clothing
            - electronics
            - hygiene
            - first_aid
            - food
            - other
        medianGrams:
          type: number
        count:
          type: integer
        productTypes:
          type: array
          items:
            $ref: "#/components/schemas/ProductTypeStat"
      required:
        - category
        - medianGrams
        - count
        - productTypes
    ProductTypeStat:
      type: object
      properties:
        productType:
          type: string
          pattern: ^[a-z0-9_]{1,40}$
          description: A subdivision of a category, such as tent_2p or sleeping_pad
        medianGrams:
          type: number
        count:
          type: integer
      required:
        - productType
        - medianGrams
        - count
    TrailDetail:
      type: object
      properties:
        name:
          type: string
        region:
          type:
            - string
            - "null"
        country:
          type: string
          description: ISO 3166-1 alpha-2 code
        distanceKm:
          type:
            - number
            - "null"
        elevationGainM:
          type:
            - number
            - "null"
        terrain:
          type:
            - string
            - "null"
          enum:
            - trail
            - rough
            - snow
            - null
        tempMinC:
          type:
            - number
            - "null"
        tempMaxC:
          type:
            - number
            - "null"
        isRoughEstimate:
          type: boolean
          description: Whether the gain is flagged uncertain or the temperatures
            low-confidence
      required:
        - name
        - region
        - country
        - distanceKm
        - elevationGainM
        - terrain
        - tempMinC
        - tempMaxC
        - isRoughEstimate
      description: Every value is valid in a Trip. Null means unknown
    TrailSuggestionsResponse:
      type: object
      properties:
        trails:
          type: array
          items:
            $ref: "#/components/schemas/TrailSuggestion"
      required:
        - trails
    TrailSuggestion:
      type: object
      properties:
        name:
          type: string
        region:
          type:
            - string
            - "null"
        country:
          type: string
          description: ISO 3166-1 alpha-2 code
        distanceKm:
          type:
            - number
            - "null"
      required:
        - name
        - region
        - country
        - distanceKm
    ShareLink:
      type: object
      properties:
        slug:
          type: string
        url:
          type: string
          format: uri
      required:
        - slug
        - url
    PublicList:
      type: object
      properties:
        tripName:
          type: string
        packName:
          type: string
        unitSystem:
          type: string
          enum:
            - metric
            - imperial
          description: The units that the list is kept in
        totals:
          type: object
          properties:
            totalGrams:
              type: number
            baseGrams:
              type: number
            wornGrams:
              type: number
            consumableGrams:
              type: number
            packGrams:
              type: number
          required:
            - totalGrams
            - baseGrams
            - wornGrams
            - consumableGrams
            - packGrams
        items:
          type: array
          items:
            $ref: "#/components/schemas/PublicListItem"
      required:
        - tripName
        - packName
        - unitSystem
        - totals
        - items
    PublicListItem:
      type: object
      properties:
        brand:
          type: string
        product:
          type: string
        category:
          type: string
          enum:
            - shelter
            - sleep
            - pack
            - cook
            - water
            - clothing
            - electronics
            - hygiene
            - first_aid
            - food
            - other
        weightGrams:
          type: number
          description: Weight of one unit
        qty:
          type: integer
        worn:
          type: boolean
        wornQty:
          type:
            - integer
            - "null"
          description: Null means that all qty units are worn
        consumable:
          type: boolean
      required:
        - brand
        - product
        - category
        - weightGrams
        - qty
        - worn
        - wornQty
        - consumable
  parameters: {}
paths:
  /health:
    get:
      summary: Check the server and its database connection
      security: []
      responses:
        "200":
          description: Both are available
          content:
            application/json:
              schema:
                type: object
                properties:
                  status:
                    type: string
                    enum:
                      - ok
                required:
                  - status
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /auth/code:
    post:
      summary: Email a sign-in code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CodeRequest"
      responses:
        "204":
          description: The code was sent, whether or not the account exists
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /auth/verify:
    post:
      summary: Sign in with an emailed code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VerifyRequest"
      responses:
        "200":
          description: A new session
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /auth/social:
    post:
      summary: Sign in with an identity provider's ID token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SocialRequest"
      responses:
        "200":
          description: A new session
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /auth/session:
    delete:
      summary: Revoke the bearer token
      responses:
        "204":
          description: The token is revoked
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /account:
    delete:
      summary: Delete the account with all its records, tokens and public links
      responses:
        "204":
          description: The account is deleted
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /sync:
    get:
      summary: Pull the records written after a cursor
      parameters:
        - schema:
            type:
              - integer
              - "null"
            minimum: 0
          required: false
          name: since
          in: query
      responses:
        "200":
          description: One page of records, in revision order
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PullResponse"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
    post:
      summary: Push a batch of records
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PushRequest"
      responses:
        "200":
          description: The stored row or a rejection for each record
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PushResponse"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /entitlement:
    get:
      summary: Get the account's tier
      responses:
        "200":
          description: The current entitlement
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Entitlement"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /entitlement/receipts:
    post:
      summary: Apply a store receipt
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReceiptRequest"
      responses:
        "200":
          description: The resulting entitlement
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Entitlement"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /catalog:
    get:
      summary: List or search catalog products
      parameters:
        - schema:
            type: string
            enum:
              - shelter
              - sleep
              - pack
              - cook
              - water
              - clothing
              - electronics
              - hygiene
              - first_aid
              - food
              - other
          required: false
          name: category
          in: query
        - schema:
            type: string
            pattern: ^[a-z0-9_]{1,40}$
            description: A subdivision of a category, such as tent_2p or sleeping_pad
          required: false
          description: A subdivision of a category, such as tent_2p or sleeping_pad
          name: productType
          in: query
        - schema:
            type: string
            maxLength: 200
          required: false
          name: q
          in: query
        - schema:
            type: string
            enum:
              - weight
              - verified
            default: weight
            description: "weight: lightest first. verified: verified products first, then
              lightest first"
          required: false
          description: "weight: lightest first. verified: verified products first, then
            lightest first"
          name: sort
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 50
          required: false
          name: limit
          in: query
        - schema:
            type: string
            description: nextCursor of the previous page
          required: false
          description: nextCursor of the previous page
          name: cursor
          in: query
      responses:
        "200":
          description: One page of products
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CatalogPage"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /catalog/{id}:
    get:
      summary: Get a product with the weight statistics of its category and type
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: The product
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProductDetail"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /categories/stats:
    get:
      summary: Get the median weight and product count of each category and product type
      responses:
        "200":
          description: The categories that have products, in display order
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CategoryStatsResponse"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /trail:
    get:
      summary: Look up a trail by name or alias
      description: Responds with 404 unless exactly one trail matches.
      parameters:
        - schema:
            type: string
            minLength: 1
            maxLength: 200
          required: true
          name: name
          in: query
        - schema:
            type: string
            format: date
          required: true
          name: start
          in: query
        - schema:
            type: string
            format: date
          required: true
          name: end
          in: query
      responses:
        "200":
          description: The trail, with its temperature normals averaged from start to end
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TrailDetail"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /trails:
    get:
      summary: Suggest trails for a partial name
      parameters:
        - schema:
            type: string
            maxLength: 200
          required: true
          name: q
          in: query
      responses:
        "200":
          description: The best matches first
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TrailSuggestionsResponse"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /packs/{id}/share:
    post:
      summary: Create the public link of a pack, or return the existing one
      description: 404 if the pack is unknown, deleted or another user's
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: The public link
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShareLink"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
    delete:
      summary: Revoke the public link of a pack. Sharing it again creates a different
        link
      description: 404 if the pack is unknown, deleted or another user's
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "204":
          description: The pack has no public link
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /public/{slug}:
    get:
      summary: Read a shared packing list
      description: A deleted pack, a revoked link and an unknown slug all give the same 404
      security: []
      parameters:
        - schema:
            type: string
          required: true
          name: slug
          in: path
        - schema:
            type: string
            enum:
              - metric
              - imperial
            description: Units of the HTML page. Defaults to the list's unitSystem
          required: false
          description: Units of the HTML page. Defaults to the list's unitSystem
          name: units
          in: query
      responses:
        "200":
          description: "The list as a page, or as JSON for Accept: application/json"
          content:
            text/html:
              schema:
                type: string
            application/json:
              schema:
                $ref: "#/components/schemas/PublicList"
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /terms:
    get:
      summary: Read the terms of use
      security: []
      responses:
        "200":
          description: The terms of use
          content:
            text/html:
              schema:
                type: string
  /privacy:
    get:
      summary: Read the privacy notice
      security: []
      responses:
        "200":
          description: The privacy notice
          content:
            text/html:
              schema:
                type: string
webhooks: {}
