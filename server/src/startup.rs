use std::net::{SocketAddr, TcpListener};

use actix_web::dev::{Server, ServerHandle};
use actix_web::http::header::CACHE_CONTROL;
use actix_web::middleware::{DefaultHeaders, from_fn};
use actix_web::web::{self, Data};
use actix_web::{App, HttpServer, Scope};
use anyhow::Context;
use tokio::task::JoinHandle;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::config::Config;
use crate::content::{PackCache, start_pack_listener};
use crate::curator::CuratorToken;
use crate::database::{create_pool, migrate_database};
use crate::entitlements::{self, StoreVerifiers};
use crate::http::{self, RateLimiters};
use crate::installs::TokenSigner;
use crate::jobs::JobRunner;
use crate::news::{self, Feeds};
use crate::routes::register_routes;
use crate::{alerts, analysis};

const BACKGROUND_POOL_SIZE: u32 = 3;

/// The parts of the server that its entry point chooses.
pub struct Adapters {
    pub store_verifiers: StoreVerifiers,
    pub news_feeds: Feeds,
    /// Adds the API's scope to the application, wrapped in any middleware of the entry point's.
    pub mount_api: fn(&mut web::ServiceConfig, Scope),
}

impl Adapters {
    pub fn new(store_verifiers: StoreVerifiers) -> Self {
        Self {
            store_verifiers,
            news_feeds: Feeds::new(),
            mount_api: |config, api| {
                config.service(api);
            },
        }
    }
}

pub struct RunningServer {
    pub address: SocketAddr,
    pub handle: ServerHandle,
    server_task: JoinHandle<std::io::Result<()>>,
    job_runner: JobRunner,
}

impl RunningServer {
    /// Resolves once a signal or `handle` has stopped the server. SIGTERM lets requests finish.
    pub async fn wait_until_stopped(self) -> anyhow::Result<()> {
        self.server_task.await??;
        self.job_runner.stop().await
    }
}

/// Migrates the database, then starts the scheduled jobs and the HTTP server.
pub async fn start_server(config: Config, adapters: Adapters) -> anyhow::Result<RunningServer> {
    migrate_database(&config.database).await?;
    let listener = TcpListener::bind(config.bind_address)
        .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;
    let address = listener.local_addr()?;

    let background_pool = create_pool(&config.database, BACKGROUND_POOL_SIZE);
    let pack_cache = start_pack_listener(&config.database, &background_pool).await?;
    let job_runner = JobRunner::start(background_pool).await?;
    analysis::schedule_jobs(&job_runner).await?;
    entitlements::schedule_jobs(&job_runner, adapters.store_verifiers.clone()).await?;
    if config.is_news_refresh_enabled {
        news::schedule_jobs(&job_runner, adapters.news_feeds.clone()).await?;
    }
    if let Some(mailer) = config.mailer.clone() {
        alerts::schedule_jobs(&job_runner, mailer).await?;
    }

    analysis::initialize_analyzer();
    let server = build_http_server(listener, config, adapters, pack_cache.into())?;
    tracing::info!("listening on http://{address}");
    Ok(RunningServer {
        address,
        handle: server.handle(),
        server_task: tokio::spawn(server),
        job_runner,
    })
}

fn build_http_server(
    listener: TcpListener,
    config: Config,
    adapters: Adapters,
    pack_cache: Data<PackCache>,
) -> anyhow::Result<Server> {
    let worker_count = std::thread::available_parallelism()?.get();
    let worker_pool_size = config
        .database
        .max_connections
        .get()
        .div_ceil(worker_count.try_into()?);
    let request_timeout = config.request_timeout;
    let token_signer = Data::new(TokenSigner::new(&config.install_token_secret)?);
    let curator_token = Data::new(CuratorToken(config.curator_token));
    let rate_limiters = Data::from(RateLimiters::start(config.rate_limits));
    let store_verifiers = Data::new(adapters.store_verifiers);

    let server = HttpServer::new(move || {
        let api = web::scope("")
            .configure(|config| register_routes(&mut ServiceConfig::new(config)))
            .default_service(web::to(http::reject_unmatched_request));
        App::new()
            .app_data(http::create_json_config())
            .app_data(Data::new(create_pool(&config.database, worker_pool_size)))
            .app_data(token_signer.clone())
            .app_data(curator_token.clone())
            .app_data(pack_cache.clone())
            .app_data(rate_limiters.clone())
            .app_data(store_verifiers.clone())
            .configure(|config| (adapters.mount_api)(config, api))
            .wrap(from_fn(http::normalize_error_response))
            .wrap(from_fn(move |request, next| {
                http::enforce_timeout(request_timeout, request, next)
            }))
            // A phone's HTTP cache would keep a passage's quotes, or premium text after a downgrade.
            .wrap(DefaultHeaders::new().add((CACHE_CONTROL, "no-store")))
            .wrap(from_fn(http::log_request))
    })
    .workers(worker_count)
    .tcp_nodelay(true)
    .shutdown_timeout(request_timeout.as_secs())
    .listen(listener)?;
    Ok(server.run())
}
