export const HELP = `Usage: farm-machine-rental <command>

Commands
  demo           Try the product on this machine, with sample rates and accounts
                   --no-simulated-drivers   leave every booking to human drivers
  serve          Run the real service, which starts empty
  backup FILE    Write the whole database to a new file, while the service runs or not
  restore FILE   Load a backup into an empty database, embedded or PostgreSQL
  roads FILE     Build trolley routes from an OpenStreetMap extract
                   --demo                   build them for the demo

Options
  -h, --help     Show this text
  -v, --version  Show the version

Settings, from the environment
  HOST, PORT         Where to listen (127.0.0.1, 8443)
  DATA_DIR           The data folder (a per-user folder). The demo uses its subfolder "demo"
  DATABASE_URL       PostgreSQL with PostGIS (an embedded database)
  REDIS_URL          Joins several nodes
  TLS_CERT, TLS_KEY  PEM files (a self-signed certificate)
  SMS_URL            smpp://user:password@host:2775?sender=NAME (codes are printed; loopback only)
  VERIFIER_PHONES    The verifiers' numbers, separated by commas
  MAPBOX_TOKEN       A public token, for map imagery
  METRICS_PORT       Serves Prometheus metrics on 127.0.0.1
  TRUSTED_PROXIES    Addresses whose X-Forwarded-For is believed
  WEB_ORIGINS        Other origins that may call the API from a browser
  LOG_LEVEL          debug, info, warn, error or silent (info)`;
