# PostgreSQL for Business Day, on loopback only:
#   POSTGRES_PASSWORD=choose-one docker compose up -d
#   DATABASE_URL=postgres://business_day:choose-one@127.0.0.1:5432/business_day business-day serve
services:
  postgres:
    image: postgres:16
    restart: unless-stopped
    environment:
      POSTGRES_USER: business_day
      POSTGRES_DB: business_day
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD}
    ports:
      - '127.0.0.1:5432:5432'
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, -U, business_day]
      interval: 5s

volumes:
  postgres:
